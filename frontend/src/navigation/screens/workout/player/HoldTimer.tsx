import { useState } from "react";
import { Button } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { now } from "@/services/clock";
import { clockTime } from "@/utils/timeLabels";

function Running({ since, onStop }: { since: number; onStop: () => void }) {
  const elapsed = clockTime((useNow() - since) / 1000);
  return <Button compact icon="square" title={`Stop at ${elapsed}`} label="Stop timer" onPress={onStop} />;
}

/** A stopwatch for holds and carries, which fills in the seconds when it is stopped. */
export function HoldTimer({ onTimed }: { onTimed: (seconds: number) => void }) {
  const [since, setSince] = useState<number | null>(null);
  if (since === null) {
    return (
      <Button compact variant="secondary" icon="play" title="Time this set" onPress={() => setSince(now())} />
    );
  }
  return (
    <Running
      since={since}
      onStop={() => {
        setSince(null);
        onTimed(Math.floor((now() - since) / 1000));
      }}
    />
  );
}
