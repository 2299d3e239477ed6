import { useRef } from "react";
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { haptics } from "@/services/haptics";
import type { Choice } from "./questions";

export interface WheelProps {
  label: string;
  choices: Choice[];
  selected: number;
  onSelect: (position: number) => void;
}

const ROWS_EACH_SIDE = 2;

/** The system's picker is a wheel only on iOS, so Android and the browser get this one. Turn it or tap a row. */
export function Wheel({ label, choices, selected, onSelect }: WheelProps) {
  const styles = useStyles();
  const rowHeight = useTheme().size.target;
  const drum = useRef<ScrollView>(null);
  const turnTo = (position: number) => drum.current?.scrollTo({ y: position * rowHeight, animated: false });

  function select(position: number) {
    if (position === selected || !choices[position]) return;
    haptics.tick();
    onSelect(position);
  }

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // The browser build repeats its last scroll event after a delay. By then the wheel may be gone, and read 0.
    if (drum.current) select(Math.round(nativeEvent.contentOffset.y / rowHeight));
  }

  // A browser snaps to each child, so the space at either end is made of rows too.
  const blankRows = (side: string) =>
    Array.from({ length: ROWS_EACH_SIDE }, (_, row) => <View key={side + row} style={styles.row} />);

  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <View style={styles.band} />
      <ScrollView
        ref={drum}
        pagingEnabled
        snapToInterval={rowHeight}
        decelerationRate="fast"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => turnTo(selected)}
        onScroll={follow}
      >
        {blankRows("above")}
        {choices.map(({ title }, position) => (
          <Touchable
            key={title}
            role="radio"
            repeatable
            label={title}
            selected={position === selected}
            onPress={() => {
              select(position);
              turnTo(position);
            }}
            style={styles.row}
          >
            <Text
              variant={position === selected ? "metric" : "input"}
              color={position === selected ? "ink" : "muted"}
              centered
            >
              {title}
            </Text>
          </Touchable>
        ))}
        {blankRows("below")}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, radius }) => ({
  wheel: { height: size.target * (2 * ROWS_EACH_SIDE + 1) },
  row: { height: size.target },
  band: {
    position: "absolute",
    top: size.target * ROWS_EACH_SIDE,
    width: "100%",
    height: size.target,
    borderRadius: radius.row,
    backgroundColor: colors.fill,
  },
}));
