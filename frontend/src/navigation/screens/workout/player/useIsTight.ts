import { useWindowDimensions } from "react-native";
import { useIsCramped } from "@/components/ui";

/** Under this height the heading, both fields and the footer only just fit. */
const ROOMY_HEIGHT = 740;

/** A short phone or large text, where whatever else the player shows must give way to the weight and the reps. */
export function useIsTight(): boolean {
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
  return useIsCramped() || isShort;
}
