import { readTimes, type WorkoutForm } from "@workout/engine/workout";
import { useState } from "react";
import { MonthPicker } from "@/components/plan/MonthPicker";
import { Card, InlineError, Row, Sheet, Stack, TextField } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import { now } from "@/services/clock";
import { usePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { historyDate, weekdayName } from "@/utils/dateLabels";

const EARLIEST = "1970-01-02";

interface Props {
  form: WorkoutForm;
  onChange: (change: Partial<WorkoutForm>) => void;
}

/** A workout's date, start and end. */
export function WhenFields({ form, onChange }: Props) {
  const styles = useStyles();
  const today = useToday((state) => state.today);
  const programme = usePlan((state) => state.programme);
  const [isPicking, setPicking] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const times = readTimes(form, now());
  const { date } = form;
  return (
    <Stack gap="md">
      <Card variant="flush">
        <Row
          icon="calendar"
          title="Date"
          value={`${weekdayName(date)} ${historyDate(date, today)}`}
          onPress={() => setPicking(true)}
        />
      </Card>
      <Stack row gap="md">
        {(["start", "end"] as const).map((field) => (
          <TextField
            key={field}
            label={field === "start" ? "Start" : "End"}
            value={form[field]}
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
            onChangeText={(text) => onChange({ [field]: text })}
            style={styles.half}
          />
        ))}
      </Stack>
      {!times.ok && !isTyping ? <InlineError message={times.error} /> : null}
      <Sheet visible={isPicking} title="Date" onClose={() => setPicking(false)}>
        <MonthPicker
          programme={programme}
          opensOn={date}
          allowed={{ from: EARLIEST, until: today }}
          picked={{ from: date, until: date }}
          onPick={(picked) => {
            onChange({ date: picked });
            setPicking(false);
          }}
        />
      </Sheet>
    </Stack>
  );
}

const useStyles = themedStyles(() => ({ half: { flex: 1 } }));
