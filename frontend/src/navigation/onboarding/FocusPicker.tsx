import { FOCUS_MUSCLES, MOST_FOCUS_AREAS, type FocusArea, type Profile } from "@workout/engine/profile";
import { MuscleFigures } from "@/components/MuscleFigures";
import { Chip, ChipRow, Stack } from "@/components/ui";
import { QUESTIONS } from "./questions";

interface Props {
  gender?: Profile["gender"];
  areas?: FocusArea[];
  onChange: (areas: FocusArea[]) => void;
}

export function FocusPicker({ gender = "other", areas = [], onChange }: Props) {
  // One too many takes the place of the oldest, so that no chip is ever dead.
  const toggle = (area: FocusArea) =>
    onChange(
      areas.includes(area)
        ? areas.filter((kept) => kept !== area)
        : [...areas, area].slice(-MOST_FOCUS_AREAS),
    );
  return (
    <Stack gap="md">
      <ChipRow>
        {QUESTIONS.focusAreas.choices.map(({ value, title }) => (
          <Chip key={value} title={title} selected={areas.includes(value)} onPress={() => toggle(value)} />
        ))}
      </ChipRow>
      <MuscleFigures gender={gender} primary={areas.flatMap((area) => FOCUS_MUSCLES[area])} />
    </Stack>
  );
}
