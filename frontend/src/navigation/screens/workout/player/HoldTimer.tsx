import { useState } from "react";
import { Chip, ChipRow } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { now } from "@/services/clock";
import { clockTime } from "@/utils/timeLabels";

function Running({ since, onStop }: { since: number; onStop: () => void }) {
  return (
    <Chip
      selected
      icon="square"
      title={`Stop at ${clockTime((useNow() - since) / 1000)}`}
      label="Stop timer"
      onPress={onStop}
    />
  );
}

/** A stopwatch for holds and carries, which fills in the seconds when it is stopped. */
export function HoldTimer({ onTimed }: { onTimed: (seconds: number) => void }) {
  const [since, setSince] = useState<number | null>(null);
  return (
    <ChipRow>
      {since === null ? (
        <Chip icon="play" title="Time this set" onPress={() => setSince(now())} />
      ) : (
        <Running
          since={since}
          onStop={() => {
            setSince(null);
            onTimed(Math.floor((now() - since) / 1000));
          }}
        />
      )}
    </ChipRow>
  );
}
