import { Linking } from "react-native";
import { Button, Stack, Text } from "@/components/ui";

// Both stores require these links beside a subscription.
const LINKS = [
  { title: "Terms of use", url: process.env.EXPO_PUBLIC_TERMS_URL },
  { title: "Privacy policy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
];

export const SmallPrint = () => (
  <Stack>
    <Text variant="hint" centered>
      The subscription renews until you cancel it in your App Store or Google Play account. Your history stays
      yours either way.
    </Text>
    {LINKS.map(
      ({ title, url }) =>
        !!url && (
          <Button key={title} title={title} variant="plain" compact onPress={() => Linking.openURL(url)} />
        ),
    )}
  </Stack>
);
