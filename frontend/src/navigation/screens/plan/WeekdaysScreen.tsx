import { useNavigation } from "@react-navigation/native";
import { chooseWeekdays, crowdingWarning, type Programme, type Weekday } from "@workout/engine/plan";
import { useState } from "react";
import { DayCircle, DayRow } from "@/components/plan/DayCircle";
import { NoPlan } from "@/components/plan/NoPlan";
import { Notice } from "@/components/plan/Notice";
import { MONDAY_FIRST, shortWeekday, WEEKDAY_NAMES } from "@/components/plan/weekRows";
import { Button, Row, RowGroup, Screen, Text } from "@/components/ui";
import { counted, SESSION_KIND_LABELS } from "@/constants/labels";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { changePlan, usePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { shortDate } from "@/utils/dateLabels";

const TITLE = "Training days";

export function WeekdaysScreen() {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  return programme ? <Weekdays programme={programme} /> : <NoPlan title={TITLE} onBack={navigation.goBack} />;
}

function Weekdays({ programme }: { programme: Programme }) {
  const navigation = useNavigation();
  const today = useToday((state) => state.today);
  const { weekdays, builtFor } = programme.memory;
  const [chosen, setChosen] = useState(weekdays);
  const [isSaving, setSaving] = useState(false);
  const lacking = builtFor.daysPerWeek - chosen.length;
  const isChanged = lacking === 0 && chosen.some((day) => !weekdays.includes(day));
  const warning = lacking === 0 && crowdingWarning(chosen);
  const upcoming = (isChanged ? chooseWeekdays(programme, chosen, { today }) : programme).cycle.sessions
    .filter(({ status }) => status === "planned")
    .slice(0, builtFor.daysPerWeek);

  function toggle(day: Weekday) {
    haptics.tick();
    setChosen(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day]);
  }

  async function save() {
    setSaving(true);
    const saved = await attempt(() => changePlan((plan, context) => chooseWeekdays(plan, chosen, context)));
    if (saved) navigation.goBack();
    else setSaving(false);
  }

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={<Button title="Save days" disabled={!isChanged} busy={isSaving} onPress={save} />}
    >
      <Text color="muted">{`Choose the ${builtFor.daysPerWeek} days that suit you. To train more or less often, go to Settings.`}</Text>
      <DayRow>
        {MONDAY_FIRST.map((day) => (
          <DayCircle
            key={day}
            text={shortWeekday(day).slice(0, 2)}
            label={WEEKDAY_NAMES[day]}
            tone={chosen.includes(day) ? "solid" : "training"}
            selected={chosen.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </DayRow>
      {warning ? <Notice icon="alert-triangle" title="Little time to recover" message={warning} /> : null}
      {lacking !== 0 && (
        <Text variant="row" centered aria-live="polite">
          {lacking > 0
            ? `Choose ${counted(lacking, "more day")}.`
            : `That is ${counted(-lacking, "day")} too many.`}
        </Text>
      )}
      {lacking === 0 && upcoming.length > 0 && (
        <RowGroup title="Your next sessions">
          {upcoming.map(({ id, kind, date }) => (
            <Row key={id} title={shortDate(date)} value={SESSION_KIND_LABELS[kind]} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
