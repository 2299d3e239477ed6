import type { Exercise } from "@workout/engine/catalog";
import type { Unit } from "@workout/engine/profile";
import { formatLoad } from "@workout/engine/progression";
import type { Weight } from "@workout/engine/weights";
import { Dialog } from "@/components/ui";

interface Props {
  exercise: Exercise;
  unit: Unit;
  weight: Weight;
  last: Weight;
  confirmTitle: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/** Asks about a weight that is so far from the last one that it may be a typo. */
export function JumpDialog({ exercise, unit, weight, last, ...actions }: Props) {
  return (
    <Dialog
      visible
      title={`Is ${formatLoad(exercise, weight, unit)} right?`}
      message={`Your last weight here was ${formatLoad(exercise, last, unit)}.`}
      cancelTitle="Change it"
      {...actions}
    />
  );
}
