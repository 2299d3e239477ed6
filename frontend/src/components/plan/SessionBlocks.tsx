import { exerciseById } from "@workout/engine/catalog";
import { laterOf, type LocalDate } from "@workout/engine/dates";
import { isFocusItem, isOpen, type PlanItem, type PlanSession, type Programme } from "@workout/engine/plan";
import { memo } from "react";
import { View } from "react-native";
import { SwapSheet } from "@/components/swap/SwapSheet";
import { useSwapSheet } from "@/components/swap/useSwapSheet";
import { Card, Stack, Text } from "@/components/ui";
import { MUSCLE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { useToday } from "@/stores/today";
import { PlanItemRow } from "./PlanItemRow";
import { SessionExtras } from "./SessionExtras";
import { pairsOf } from "./sessionFacts";

const leadOf = ({ exerciseId }: PlanItem) => MUSCLE_LABELS[exerciseById(exerciseId).muscles[0]];

/** A session's paired blocks and cardio, with the swap sheet for its rows. */
export function SessionBlocks({ programme, session }: { programme: Programme; session: PlanSession }) {
  const swap = useSwapSheet();
  // A missed session is lifted today at the earliest.
  const date = useToday(({ today }) => laterOf(session.date, today));

  return (
    <Stack gap="gutter">
      {pairsOf(session).map(([a, b]) => (
        <Block
          key={a.blockNo}
          a={a}
          b={b}
          isFocus={isFocusItem(a, session, programme)}
          date={date}
          onSwap={isOpen(session) ? swap.open : undefined}
        />
      ))}
      <SessionExtras session={session} />
      <SwapSheet itemId={swap.itemId} onClose={swap.close} />
    </Stack>
  );
}

interface BlockProps {
  a: PlanItem;
  b: PlanItem;
  /** Slot A is the week's added move for a focus area. */
  isFocus: boolean;
  date: LocalDate;
  onSwap?: (itemId: string) => void;
}

const Block = memo(function Block({ a, b, isFocus, date, onSwap }: BlockProps) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={`Block ${a.blockNo}`}>
      <Text variant="overline" role="heading">{`Block ${a.blockNo} · ${leadOf(a)} + ${leadOf(b)}`}</Text>
      <Card variant="flush">
        <PlanItemRow item={a} isFocus={isFocus} date={date} onSwap={onSwap} />
        <View style={styles.link}>
          <View style={styles.rule} />
          <Text
            variant="caption"
            centered
            style={styles.rests}
          >{`Alternate · rest ${a.restSec} s, then ${b.restSec} s`}</Text>
          <View style={styles.rule} />
        </View>
        <PlanItemRow item={b} date={date} onSwap={onSwap} />
      </Card>
    </Stack>
  );
});

const useStyles = themedStyles(({ colors, space, border }) => ({
  link: { flexDirection: "row", alignItems: "center", gap: space.sm, marginVertical: -space.xxs },
  rests: { flexShrink: 1 },
  rule: { flex: 1, height: border.hairline, backgroundColor: colors.hairline },
}));
