import { AdviceNote } from "@/components/progression/AdviceNote";
import { NextWeight } from "@/components/progression/NextWeight";
import { Card, Stack, Text } from "@/components/ui";
import { useNextAdvice } from "@/hooks/useAdvice";

export function NextTimeCard({ exerciseId }: { exerciseId: string }) {
  const advised = useNextAdvice(exerciseId);
  const { name } = advised.request.exercise;
  return (
    <Card role="group" aria-label={`Next time: ${name}`}>
      <Stack gap="xxs">
        <Text variant="row">{name}</Text>
        <NextWeight {...advised} />
      </Stack>
      <AdviceNote {...advised} />
    </Card>
  );
}
