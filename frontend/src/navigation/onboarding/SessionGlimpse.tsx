import { exerciseById } from "@workout/engine/catalog";
import { itemsOf, type PlanSession } from "@workout/engine/plan";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Stack, Text, useIsCramped } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";

/** As many as fit on the narrowest phone. */
const STILLS_SHOWN = 4;

/** A session of the plan that is being revealed: its first lifts in pictures, and all of them in words. */
export function SessionGlimpse({ title, session }: { title: string; session: PlanSession }) {
  const items = itemsOf(session);
  const styles = useStyles();
  const isCramped = useIsCramped();
  const names = items.map(({ exerciseId }) => exerciseById(exerciseId).name).join(", ");
  return (
    <Stack accessible role="group" aria-label={`${title}, ${names}`} style={styles.session}>
      <Text variant="row">{title}</Text>
      {!isCramped && (
        <Stack row gap="xs">
          {items.slice(0, STILLS_SHOWN).map(({ id, exerciseId }) => (
            <ExerciseStill key={id} exerciseId={exerciseId} />
          ))}
        </Stack>
      )}
      <Text variant="hint">{names}</Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ space }) => ({ session: { padding: space.lg } }));
