import { formatLoad, formatSet, doneSets } from "@workout/engine/progression";
import { weightOf } from "@workout/engine/weights";
import { isSuspiciousJump, type WorkoutSet } from "@workout/engine/workout";
import { useState } from "react";
import { Keyboard } from "react-native";
import { Button, Dialog, Stack } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";
import { themedStyles } from "@/hooks/useTheme";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { logSet } from "@/stores/player";
import type { Entry } from "./setEntry";

interface Props extends Advised {
  place: Pick<WorkoutSet, "planItemId" | "exerciseId" | "setNo">;
  entry: Entry;
  setsToday: WorkoutSet[];
  onInvalid: () => void;
}

export function LogButtons({ advice, request, place, entry: { set }, setsToday, onInvalid }: Props) {
  const styles = useStyles();
  const [isConfirming, setConfirming] = useState(false);
  const { exercise, unit, adviceState } = request;
  const lastWeight = doneSets(setsToday).pop() ?? adviceState?.working ?? null;

  async function save() {
    if (!set) return;
    setConfirming(false);
    Keyboard.dismiss();
    if (await attempt(() => logSet({ ...place, ...set, status: "done" }))) haptics.success();
  }

  function log() {
    if (!set) onInvalid();
    else if (isSuspiciousJump(set, lastWeight, advice.weight)) setConfirming(true);
    else void save();
  }

  const skip = () => attempt(() => logSet({ ...place, ...weightOf(0, unit), reps: 0, status: "skipped" }));
  const numbers = set ? formatSet(exercise, set, unit) : null;
  return (
    <Stack row>
      <Button title="Skip set" label={`Skip set ${place.setNo}`} variant="secondary" onPress={skip} />
      <Button
        title={`Log ${numbers ?? `set ${place.setNo}`}`}
        label={`Log set ${place.setNo}${numbers ? `: ${numbers}` : ""}`}
        onPress={log}
        style={styles.main}
      />
      {set && lastWeight && (
        <Dialog
          visible={isConfirming}
          title={`Is ${formatLoad(exercise, set, unit)} right?`}
          message={`Your last weight here was ${formatLoad(exercise, lastWeight, unit)}.`}
          confirmTitle="Yes, log it"
          cancelTitle="Change it"
          onConfirm={save}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(() => ({ main: { flex: 1 } }));
