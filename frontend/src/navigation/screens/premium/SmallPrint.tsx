import { Button, Stack, Text } from "@/components/ui";
import { LEGAL_LINKS } from "@/constants/legal";
import { PLATFORM } from "@/constants/platform";
import { openLink } from "@/stores/links";

export const SmallPrint = () => (
  <Stack>
    <Text variant="hint" centered>
      The subscription renews until you cancel it in {PLATFORM.store}. Your history stays yours either way.
    </Text>
    {LEGAL_LINKS.map(({ title, url }) => (
      <Button key={title} title={title} variant="plain" compact onPress={() => openLink(url)} />
    ))}
  </Stack>
);
