import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useLog } from "@/stores/log";

/** The last value stays until the next arrives. `retry` is set after a failure. */
interface Loaded<Value> {
  value?: Value;
  retry?: () => void;
}

function useQuery<Value>(load: () => Promise<Value>) {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const follow = useCallback(() => {
    let isCurrent = true;
    const run = (): void =>
      void load().then(
        (value) => isCurrent && setLoaded({ value }),
        (error: unknown) => {
          console.warn(error);
          if (isCurrent) setLoaded({ retry: run });
        },
      );
    run();
    const unsubscribe = useLog.subscribe(run);
    return () => {
      unsubscribe();
      isCurrent = false;
    };
  }, [load]);
  return { loaded, follow };
}

/** Runs a memoised query of the log when its screen comes to the front, and when the log changes while it is there. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const { loaded, follow } = useQuery(load);
  useFocusEffect(follow);
  return loaded;
}

/** The same while the screen is covered too, so that it never comes back showing what was just corrected. */
export function useKeptLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const { loaded, follow } = useQuery(load);
  useEffect(follow, [follow]);
  return loaded;
}
