import { exerciseById } from "@workout/engine/catalog";
import {
  changeItem,
  editsOf,
  fullSetsOf,
  ITEM_LIMITS,
  mapItems,
  minutesWithin,
  NO_LIMITS,
  removeItem,
  sessionsWith,
  setsInWeek,
  WEEKS_PER_CYCLE,
  type PlanItem,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import { formatRange } from "@workout/engine/progression";
import { useState } from "react";
import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  Row,
  RowGroup,
  Section,
  Sheet,
  Stack,
  Text,
} from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan, currentProgramme } from "@/stores/plan";
import { showToast } from "@/stores/toast";
import { undo } from "./CycleEdits";

const REST_STEP_SEC = 15;
// prettier-ignore
const RANGES = ([[3, 5], [4, 6], [6, 8], [6, 10], [8, 12], [10, 15], [12, 20], [15, 25]] as const).map(
  ([repLow, repHigh]) => ({ repLow, repHigh }),
);

interface Props {
  programme: Programme;
  session: PlanSession;
  item: PlanItem;
  onClose: () => void;
}

export function ItemSheet({ programme, session, item, onClose }: Props) {
  const exercise = exerciseById(item.exerciseId);
  const [fullSets] = useState(() => fullSetsOf(programme, item.id));
  const [sets, setSets] = useState(fullSets);
  const [range, setRange] = useState({ repLow: item.repLow, repHigh: item.repHigh });
  const [restSec, setRest] = useState(item.restSec);
  const shown = formatRange(exercise, range);
  // A hold has a shortest time, so its lowest ranges read alike.
  const ranges = new Map(RANGES.map((option) => [formatRange(exercise, option), option]));

  const changed = {
    ...item,
    ...range,
    restSec,
    sets: sets === fullSets ? item.sets : setsInWeek(sets, session.weekNo),
  };
  const blocks = mapItems(session, (other) => (other === item ? changed : other));
  const minutes = minutesWithin({ ...session, blocks }, NO_LIMITS, programme);

  const change = {
    ...(sets !== fullSets && { sets }),
    ...(shown !== formatRange(exercise, item) && { range }),
    ...(restSec !== item.restSec && { restSec }),
  };

  async function save() {
    if (await attempt(() => changePlan((plan, context) => changeItem(plan, item.id, change, context))))
      onClose();
  }

  async function remove() {
    if (!(await attempt(() => changePlan((plan, context) => removeItem(plan, item.id, context))))) return;
    onClose();
    // Removing an added exercise is itself an undo.
    const removal = editsOf(currentProgramme()).find(
      ({ type, exerciseId }) => type === "removed" && exerciseId === (item.swappedFrom ?? item.exerciseId),
    );
    showToast(
      `${exercise.name} is out for this cycle.`,
      removal && { title: "Undo", onPress: () => undo(removal) },
    );
  }

  return (
    <Sheet
      visible
      title={exercise.name}
      subtitle={`For its ${counted(sessionsWith(programme, item).length, "session")} left in this cycle.`}
      onClose={onClose}
      footer={
        <>
          <Text
            variant="hint"
            centered
            aria-live="polite"
          >{`This session takes about ${minutes}\u00a0minutes.`}</Text>
          <Button title="Save" onPress={save} />
        </>
      }
    >
      <RowGroup footer={`The deload week has ${counted(setsInWeek(sets, WEEKS_PER_CYCLE), "set")}.`}>
        <Stepper
          name="Sets"
          text={String(sets)}
          value={sets}
          step={1}
          limits={ITEM_LIMITS.sets}
          onChange={setSets}
        />
        <Stepper
          name="Rest"
          text={`${restSec} s`}
          value={restSec}
          step={REST_STEP_SEC}
          limits={ITEM_LIMITS.restSec}
          onChange={setRest}
        />
      </RowGroup>
      <Section title={exercise.timed ? "Time" : "Reps"}>
        <ChipRow>
          {[...ranges].map(([title, option]) => (
            <Chip
              key={title}
              role="radio"
              title={title}
              selected={title === shown}
              onPress={() => setRange(option)}
            />
          ))}
        </ChipRow>
      </Section>
      <RowGroup>
        <Row icon="trash-2" title="Remove for this cycle" destructive onPress={remove} />
      </RowGroup>
    </Sheet>
  );
}

interface StepperProps {
  name: string;
  text: string;
  value: number;
  step: number;
  limits: { least: number; most: number };
  onChange: (value: number) => void;
}

/** It lands on multiples of `step`. */
function Stepper({ name, text, value, step, limits, onChange }: StepperProps) {
  const lower = (Math.ceil(value / step) - 1) * step;
  const higher = (Math.floor(value / step) + 1) * step;
  return (
    <Row
      title={name}
      value={text}
      trailing={
        <Stack row gap="xs">
          <IconButton
            repeatable
            icon="minus"
            label={`${name}, lower`}
            disabled={lower < limits.least}
            onPress={() => onChange(lower)}
          />
          <IconButton
            repeatable
            icon="plus"
            label={`${name}, higher`}
            disabled={higher > limits.most}
            onPress={() => onChange(higher)}
          />
        </Stack>
      }
    />
  );
}
