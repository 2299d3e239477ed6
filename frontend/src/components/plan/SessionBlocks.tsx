import { isFocusItem, isOpen, type PlanItem, type PlanSession, type Programme } from "@workout/engine/plan";
import { Fragment, memo } from "react";
import { View } from "react-native";
import { SwapSheet } from "@/components/swap/SwapSheet";
import { useSwapSheet } from "@/components/swap/useSwapSheet";
import { Card, Stack, Text, useFirstThenAll } from "@/components/ui";
import { MUSCLE_LABELS } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { exerciseOf } from "@/stores/customExercises";
import { PlanItemRow } from "./PlanItemRow";
import { SessionExtras } from "./SessionExtras";

const BLOCKS_IN_SIGHT = 2;

const leadOf = ({ exerciseId }: PlanItem) => MUSCLE_LABELS[exerciseOf(exerciseId).muscles[0]];

interface Props {
  programme: Programme;
  session: PlanSession;
  /** The session in that day's gym, and within its limits. */
  trained: PlanSession;
}

/** A session's paired blocks and cardio, with the swap sheet for its rows. */
export function SessionBlocks({ programme, session, trained }: Props) {
  const swap = useSwapSheet();
  const blocks = useFirstThenAll(trained.blocks, BLOCKS_IN_SIGHT);

  return (
    <Stack gap="gutter" aria-busy={blocks.length < trained.blocks.length}>
      {blocks.map(({ items }, at) => (
        <Block
          key={at}
          blockNo={at + 1}
          items={items}
          focusItemId={items.find((item) => isFocusItem(item, session, programme))?.id}
          session={session}
          onSwap={isOpen(session) ? swap.open : undefined}
        />
      ))}
      <SessionExtras session={trained} />
      <SwapSheet itemId={swap.itemId} onClose={swap.close} />
    </Stack>
  );
}

interface BlockProps {
  blockNo: number;
  items: PlanItem[];
  /** The week's added move for a focus area, if it is in this block. */
  focusItemId?: string;
  session: PlanSession;
  onSwap?: (itemId: string) => void;
}

const Block = memo(function Block({ blockNo, items, focusItemId, session, onSwap }: BlockProps) {
  const styles = useStyles();
  const rests = items.map(({ restSec }) => `${restSec} s`).join(", then ");
  return (
    <Stack role="group" aria-label={`Block ${blockNo}`}>
      <Text
        variant="overline"
        role="heading"
      >{`Block ${blockNo} · ${items.map(leadOf).join(" + ")}${items.length === 1 ? ` · rest ${rests}` : ""}`}</Text>
      <Card variant="flush">
        {items.map((item, at) => (
          <Fragment key={item.id}>
            {at > 0 && (
              <View style={styles.link}>
                <View style={styles.rule} />
                <Text variant="caption" centered style={styles.rests}>{`Alternate · rest ${rests}`}</Text>
                <View style={styles.rule} />
              </View>
            )}
            <PlanItemRow item={item} isFocus={item.id === focusItemId} session={session} onSwap={onSwap} />
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
});

const useStyles = themedStyles(({ colors, space, border }) => ({
  link: { flexDirection: "row", alignItems: "center", gap: space.sm, marginVertical: -space.xxs },
  rests: { flexShrink: 1 },
  rule: { flex: 1, height: border.hairline, backgroundColor: colors.hairline },
}));
