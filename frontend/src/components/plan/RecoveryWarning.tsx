import { plusDays, type LocalDate } from "@workout/engine/dates";
import type { BackToBack } from "@workout/engine/plan";
import { Icon, Stack, Text, useIsCramped } from "@/components/ui";
import { SESSION_KIND_LABELS } from "@/constants/labels";
import { useToday } from "@/stores/today";
import { relativeDay, shortDate } from "@/utils/dateLabels";

function wording({ first, second }: BackToBack, today: LocalDate): string {
  const when = (date: LocalDate) =>
    date <= plusDays(today, 1) ? relativeDay(date, today) : `on ${shortDate(date)}`;
  const kindOf = ({ kind }: BackToBack["first"]) => SESSION_KIND_LABELS[kind].toLowerCase();
  const again = first.kind === second.kind ? "again" : kindOf(second);
  return `This would work the same muscles two days running: ${kindOf(first)} ${when(first.date)} and ${again} ${when(second.date)}.`;
}

/** It goes just above the button that would put the same muscles on consecutive days. */
export function RecoveryWarning({ backToBack }: { backToBack: BackToBack | null }) {
  const today = useToday((state) => state.today);
  const isCramped = useIsCramped();
  if (!backToBack) return null;
  return (
    <Stack row gap="md" accessible aria-live="polite">
      <Icon name="alert-triangle" />
      <Stack grow>
        <Text variant="hint" color="ink">
          {isCramped ? "Same muscles two days running." : wording(backToBack, today)}
        </Text>
      </Stack>
    </Stack>
  );
}
