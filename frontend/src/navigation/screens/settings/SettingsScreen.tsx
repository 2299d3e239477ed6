import { Screen } from "@/components/ui";
import { PremiumSection } from "./PremiumSection";

export const SettingsScreen = () => (
  <Screen title="Settings">
    <PremiumSection />
  </Screen>
);
