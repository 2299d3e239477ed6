import { daysBetween, type LocalDate } from "@workout/engine/dates";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Stack, Text } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import { useToday } from "@/stores/today";
import { historyDate } from "@/utils/dateLabels";
import { Plot } from "./Plot";

interface Reading {
  date: LocalDate;
  value: number;
}

interface Props<Point extends Reading> {
  name: string;
  /** A line has a point a workout; bars have one a week. */
  kind: "line" | "bars";
  /** Oldest first, and at least one. */
  readings: Point[];
  describe: (reading: Point) => string;
}

/** A plot under the figure for its latest point, or the one last touched. */
export function Chart<Point extends Reading>({ name, kind, readings, describe }: Props<Point>) {
  const styles = useStyles();
  const today = useToday((state) => state.today);
  const [touched, setTouched] = useState<{ among: Point[]; position: number } | null>(null);
  const selected = touched?.among === readings ? touched.position : readings.length - 1;
  const points = useMemo(() => placed(readings, kind), [readings, kind]);
  const [first, last, chosen] = [readings[0], readings.at(-1), readings[selected]];
  if (!first || !last || !chosen) return null;

  const when = ({ date }: Reading) => `${kind === "bars" ? "Week of " : ""}${historyDate(date, today)}`;
  const summary = (first === last ? [last] : [first, last]).map(
    (reading) => `${when(reading)}: ${describe(reading)}`,
  );
  return (
    <Stack>
      <Stack gap="xxs">
        <Text variant="metric">{describe(chosen)}</Text>
        <Text variant="hint">{when(chosen)}</Text>
      </Stack>
      <View accessible role="img" aria-label={`${name} chart. ${summary.join(". ")}`}>
        <Plot
          kind={kind}
          points={points}
          selected={selected}
          onSelect={(position) => setTouched({ among: readings, position })}
        />
        {first !== last && (
          <Stack row style={styles.ends}>
            <Text variant="caption">{historyDate(first.date, today)}</Text>
            <Text variant="caption">{historyDate(last.date, today)}</Text>
          </Stack>
        )}
      </View>
    </Stack>
  );
}

function placed(readings: Reading[], kind: "line" | "bars") {
  const [from, to] = [readings[0]?.date ?? "", readings.at(-1)?.date ?? ""];
  const days = kind === "line" ? daysBetween(from, to) : 0;
  return readings.map(({ date, value }, position) => ({
    at: days > 0 ? daysBetween(from, date) / days : (position + 0.5) / readings.length,
    value,
  }));
}

const useStyles = themedStyles(({ size }) => ({
  ends: { justifyContent: "space-between", marginRight: size.circle },
}));
