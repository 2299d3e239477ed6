import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useLog } from "@/stores/log";

/**
 * Runs a memoised query of the log when its screen comes to the front, and when the log changes. The last value
 * stays until the next arrives. `retry` is set after a failure.
 */
export function useLoaded<Value>(load: () => Promise<Value>): { value?: Value; retry?: () => void } {
  const [loaded, setLoaded] = useState<{ value?: Value; retry?: () => void }>({});
  useFocusEffect(
    useCallback(() => {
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
    }, [load]),
  );
  return loaded;
}
