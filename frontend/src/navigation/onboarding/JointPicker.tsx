import type { Joint } from "@workout/engine/catalog";
import { Chip, ChipRow } from "@/components/ui";
import { toggled } from "@/utils/toggled";
import { QUESTIONS } from "./questions";

export function JointPicker({
  joints = [],
  onChange,
}: {
  joints?: Joint[];
  onChange: (joints: Joint[]) => void;
}) {
  return (
    <ChipRow>
      {QUESTIONS.spare.choices.map(({ value, title }) => (
        <Chip
          key={value}
          title={title}
          label={`Go easy on ${title.toLowerCase()}`}
          selected={joints.includes(value)}
          onPress={() => onChange(toggled(joints, value))}
        />
      ))}
    </ChipRow>
  );
}
