import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string | number;
  unit?: string;
}

/** A figure over its name. Shares a row equally with its siblings. */
export function Metric({ label, value, unit }: Props) {
  return (
    <Stack grow gap="xxs" accessible>
      <Text variant="metric">
        {value}
        {unit ? <Text variant="chip" color="muted">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="hint">{label}</Text>
    </Stack>
  );
}
