import { useNavigation } from "@react-navigation/native";
import {
  crowdingWarning,
  nextSession,
  orRefusal,
  PlanError,
  previewChange,
  proposeWeekdays,
  withTrainingDays,
  type Programme,
  type Weekday,
} from "@workout/engine/plan";
import { DAYS_PER_WEEK } from "@workout/engine/profile";
import { useMemo, useState } from "react";
import { DayCircle, DayRow } from "@/components/plan/DayCircle";
import { NoPlan } from "@/components/plan/NoPlan";
import { Notice } from "@/components/plan/Notice";
import { RecoveryWarning } from "@/components/plan/RecoveryWarning";
import { Segments } from "@/components/plan/Segments";
import { MONDAY_FIRST, shortWeekday, WEEKDAY_NAMES } from "@/components/plan/weekRows";
import { Button, Row, RowGroup, Screen, Section, Text } from "@/components/ui";
import { counted, SESSION_KIND_LABELS } from "@/constants/labels";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { planContext, usePlan } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import { editTrainingDays } from "@/stores/profileEdits";
import { useToday } from "@/stores/today";
import { shortDate } from "@/utils/dateLabels";

const TITLE = "Training days";

export function WeekdaysScreen() {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  return programme ? <Weekdays programme={programme} /> : <NoPlan title={TITLE} onBack={navigation.goBack} />;
}

/** The plan as it would be, or why it cannot be. */
const planOn = (programme: Programme, weekdays: Weekday[], today: string) =>
  orRefusal(() => withTrainingDays(programme, weekdays, { ...planContext(currentProfile()), today }));

function weekNote(before: Programme, after: Programme): string | undefined {
  const { daysPerWeek } = after.memory.builtFor;
  if (daysPerWeek === before.memory.builtFor.daysPerWeek) return undefined;
  const { weekNo } = nextSession(after);
  const size = after.cycle.sessions.filter((session) => session.weekNo === weekNo).length;
  const rebuilt = `The sessions still to come are rebuilt for ${daysPerWeek} days.`;
  return size > daysPerWeek ? `${rebuilt} Week ${weekNo} is under way, so it keeps all ${size}.` : rebuilt;
}

function Weekdays({ programme }: { programme: Programme }) {
  const navigation = useNavigation();
  const today = useToday((state) => state.today);
  const { calendar, builtFor } = programme.memory;
  const [days, setDays] = useState(builtFor.daysPerWeek);
  const [chosen, setChosen] = useState(calendar.weekdays);
  const [isSaving, setSaving] = useState(false);
  const lacking = days - chosen.length;
  const isSame = days === builtFor.daysPerWeek && chosen.every((day) => calendar.weekdays.includes(day));
  const outcome = useMemo(
    () => (lacking !== 0 ? null : isSame ? programme : planOn(programme, chosen, today)),
    [lacking, isSame, programme, chosen, today],
  );
  const after = outcome instanceof PlanError ? null : outcome;
  const crowding = after && crowdingWarning(chosen);

  function toggle(day: Weekday) {
    haptics.tick();
    setChosen(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day]);
  }

  function changeDays(count: typeof days) {
    setDays(count);
    if (count !== chosen.length) setChosen(proposeWeekdays(calendar, count));
  }

  async function save() {
    setSaving(true);
    if (await attempt(() => editTrainingDays(chosen))) navigation.goBack();
    else setSaving(false);
  }

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          {after && !crowding && (
            <RecoveryWarning backToBack={previewChange(programme, after, today).backToBack} />
          )}
          <Button title="Save days" disabled={!after || isSame} busy={isSaving} onPress={save} />
        </>
      }
    >
      <Section title="How often">
        <Segments
          label="Days per week"
          options={DAYS_PER_WEEK.map((value) => ({
            value,
            title: String(value),
            label: `${value} days`,
            hint: "days",
          }))}
          value={days}
          onChange={changeDays}
        />
      </Section>
      <Section title="Which days">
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
      </Section>
      {crowding ? <Notice icon="alert-triangle" title="Little time to recover" message={crowding} /> : null}
      {outcome instanceof PlanError && (
        <Notice icon="alert-triangle" title="No plan fits" message={outcome.message} />
      )}
      {lacking !== 0 && (
        <Text variant="row" centered aria-live="polite">
          {lacking > 0
            ? `Choose ${counted(lacking, "more day")}.`
            : `That is ${counted(-lacking, "day")} too many.`}
        </Text>
      )}
      {after && (
        <RowGroup title="Your next sessions" footer={weekNote(programme, after)}>
          {after.cycle.sessions
            .filter(({ status }) => status === "planned")
            .slice(0, days)
            .map(({ id, kind, date }) => (
              <Row
                key={id}
                title={shortDate(date)}
                subtitle={date < today ? "Missed" : undefined}
                value={SESSION_KIND_LABELS[kind]}
              />
            ))}
        </RowGroup>
      )}
    </Screen>
  );
}
