import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { IconButton, ProgressBar, Screen, Stack, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { attempt } from "@/stores/attempt";
import { undoSet } from "@/stores/player";
import { clockTime } from "@/utils/timeLabels";
import type { Workout } from "../useOpenWorkout";
import { JustLogged } from "./JustLogged";
import { OverviewSheet } from "./OverviewSheet";
import { RestBar } from "./RestBar";

/** Past this the workout was left open, and its running time would mean nothing. */
const LONGEST_SHOWN_SEC = 4 * 3600;

function Elapsed({ start }: { start: number }) {
  const seconds = (useNow() - start) / 1000;
  return (
    <Text variant="metric" role="timer" aria-label="Workout time" numberOfLines={1}>
      {seconds > LONGEST_SHOWN_SEC ? "Resumed" : clockTime(seconds)}
    </Text>
  );
}

interface Props {
  workout: Workout;
  footer: ReactNode;
  onUndo?: (set: Workout["sets"][number]) => void;
  children: ReactNode;
}

/** What surrounds every page of the player: the clock, undo, the whole workout and the rest timer. */
export function PlayerFrame({ workout, footer, onUndo, children }: Props) {
  const navigation = useNavigation();
  const [showsOverview, setShowsOverview] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const { open, sets, setCount } = workout;
  const lastSet = sets[sets.length - 1];

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [open.itemId, sets.length]);

  function undo() {
    if (!lastSet) return;
    onUndo?.(lastSet);
    return attempt(() => undoSet(lastSet));
  }

  return (
    <Screen
      scrollRef={scroller}
      header={
        <Stack row gap="md">
          <IconButton icon="chevron-down" label="Minimise workout" onPress={navigation.goBack} />
          <Stack grow gap="xxs">
            <Elapsed start={open.start} />
            <ProgressBar value={sets.length / setCount} label={`${sets.length} of ${setCount} sets logged`} />
          </Stack>
        </Stack>
      }
      headerRight={
        <Stack row gap="xs">
          <IconButton icon="rotate-ccw" label="Undo last set" disabled={!lastSet} onPress={undo} />
          <IconButton icon="list" label="Whole workout" onPress={() => setShowsOverview(true)} />
        </Stack>
      }
      footer={
        <>
          {open.rest && <RestBar {...open.rest} />}
          {lastSet ? (
            <JustLogged key={sets.length} set={lastSet}>
              {footer}
            </JustLogged>
          ) : (
            footer
          )}
        </>
      }
    >
      {children}
      {showsOverview && <OverviewSheet workout={workout} onClose={() => setShowsOverview(false)} />}
    </Screen>
  );
}
