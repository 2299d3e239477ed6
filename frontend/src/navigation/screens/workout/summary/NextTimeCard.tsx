import { itemsOf } from "@workout/engine/plan";
import { AdviceNote } from "@/components/progression/AdviceNote";
import { NextWeight } from "@/components/progression/NextWeight";
import { StallNotice } from "@/components/progression/StallNotice";
import { Card, Stack, Text } from "@/components/ui";
import { useNextAdvice } from "@/hooks/useAdvice";
import { usePlan } from "@/stores/plan";

export function NextTimeCard({ exerciseId }: { exerciseId: string }) {
  const advised = useNextAdvice(exerciseId);
  const { name } = advised.request.exercise;
  const isInCycle = usePlan(({ programme }) =>
    programme?.cycle.sessions.some((session) =>
      itemsOf(session).some((item) => item.exerciseId === exerciseId),
    ),
  );
  return (
    <Card role="group" aria-label={`Next time: ${name}`}>
      <Stack gap="xxs">
        <Text variant="row">{name}</Text>
        {!isInCycle && <Text variant="hint">Not in the plan for now</Text>}
        <NextWeight {...advised} />
      </Stack>
      <AdviceNote {...advised} />
      <StallNotice {...advised} />
    </Card>
  );
}
