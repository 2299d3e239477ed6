import type { Exercise } from "@workout/engine/catalog";
import { MuscleFigures } from "@/components/MuscleFigures";
import { Row, RowGroup, Stack } from "@/components/ui";
import { DIFFICULTY_LABELS, EQUIPMENT_LABELS, muscleNames } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { useGender } from "@/stores/profile";

export function Anatomy({ exercise }: { exercise: Exercise }) {
  const styles = useStyles();
  const gender = useGender();
  const { muscles, secondaryMuscles, equipment, difficulty } = exercise;
  return (
    <>
      <RowGroup title="Muscles worked">
        <Stack style={styles.figures}>
          <MuscleFigures gender={gender} primary={muscles} secondary={secondaryMuscles} />
        </Stack>
        <Row title="Mainly" value={muscleNames(muscles)} />
        {secondaryMuscles.length > 0 && <Row title="Also" value={muscleNames(secondaryMuscles)} />}
      </RowGroup>
      <RowGroup>
        <Row title="Equipment" value={equipment.map((piece) => EQUIPMENT_LABELS[piece]).join(", ")} />
        <Row title="Level" value={DIFFICULTY_LABELS[difficulty]} />
      </RowGroup>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ figures: { paddingVertical: space.md } }));
