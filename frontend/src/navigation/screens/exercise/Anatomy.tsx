import type { Exercise, Muscle } from "@workout/engine/catalog";
import { MuscleFigures } from "@/components/MuscleFigures";
import { Row, RowGroup, Stack } from "@/components/ui";
import { DIFFICULTY_LABELS, EQUIPMENT_LABELS, MUSCLE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { useProfile } from "@/stores/profile";

const named = (muscles: Muscle[]) => muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(", ");

export function Anatomy({ exercise }: { exercise: Exercise }) {
  const styles = useStyles();
  const gender = useProfile((state) => state.profile?.gender ?? "other");
  const { muscles, secondaryMuscles, equipment, difficulty } = exercise;
  return (
    <>
      <RowGroup title="Muscles worked">
        <Stack style={styles.figures}>
          <MuscleFigures gender={gender} primary={muscles} secondary={secondaryMuscles} />
        </Stack>
        <Row title="Mainly" value={named(muscles)} />
        {secondaryMuscles.length > 0 && <Row title="Also" value={named(secondaryMuscles)} />}
      </RowGroup>
      <RowGroup>
        <Row title="Equipment" value={equipment.map((piece) => EQUIPMENT_LABELS[piece]).join(", ")} />
        <Row title="Level" value={DIFFICULTY_LABELS[difficulty]} />
      </RowGroup>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ figures: { paddingVertical: space.md } }));
