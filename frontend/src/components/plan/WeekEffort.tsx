import { weekEffort, type Programme } from "@workout/engine/plan";
import { Icon, Stack, Text } from "@/components/ui";

/** How hard a week's sets are meant to be. */
export function WeekEffort({ programme, weekNo }: { programme: Programme; weekNo: number }) {
  return (
    <Stack row accessible>
      <Icon name="activity" size="small" color="muted" />
      <Stack grow>
        <Text variant="hint">
          <Text variant="chip">{`Week ${weekNo} effort. `}</Text>
          {weekEffort(weekNo, programme.memory.builtFor)}
        </Text>
      </Stack>
    </Stack>
  );
}
