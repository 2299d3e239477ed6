import { estimatedMinutes, explainPlan, REP_RANGES, startProgramme } from "@workout/engine/plan";
import type { Profile } from "@workout/engine/profile";
import { useMemo, useState } from "react";
import { GapsNotice } from "@/components/plan/GapsNotice";
import { PremiumBadge } from "@/components/premium/PremiumLock";
import {
  Button,
  Card,
  Metric,
  MetricRow,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
} from "@/components/ui";
import { PHASE_LABELS, SESSION_KIND_LABELS } from "@/constants/labels";
import { planContext } from "@/stores/plan";
import { usePremium } from "@/stores/premium";
import { weekdayName } from "@/utils/dateLabels";
import { AnswerNote } from "./AnswerControl";
import { QuestionSheet } from "./QuestionSheet";
import { answerLabel, QUESTIONS, type ProfileField } from "./questions";
import { SessionGlimpse } from "./SessionGlimpse";

interface Props {
  profile: Profile;
  onAnswer: (change: Partial<Profile>) => void;
  onDone: () => unknown;
  onBack: () => void;
}

/** The generator gives the same plan for the same answers and day, so this is the one that will be stored. */
export function RevealStep({ profile, onAnswer, onDone, onBack }: Props) {
  const isPremium = usePremium((state) => state.isPremium);
  const [editing, setEditing] = useState<ProfileField | null>(null);
  const programme = useMemo(() => startProgramme(planContext(profile)), [profile]);
  const { split, pairings } = useMemo(() => explainPlan(programme), [programme]);
  const { cycle } = programme;
  const { repLow, repHigh } = REP_RANGES[cycle.phase];
  const extras = [
    ...(profile.focusAreas.length > 0 ? (["focusAreas"] as const) : []),
    ...(profile.cardioType !== "none" ? (["cardioType"] as const) : []),
  ];

  return (
    <Screen
      onBack={onBack}
      header={<ProgressBar label="Questions answered" value={1} />}
      footer={<Button title="Start my plan" onPress={onDone} />}
    >
      <Stack>
        <Text variant="overline">{`Cycle 1 · ${PHASE_LABELS[cycle.phase]}`}</Text>
        <Text variant="hero">Here is your plan.</Text>
        <Text color="muted">{split}</Text>
      </Stack>
      <Card>
        <MetricRow>
          <Metric label="Days a week" value={String(profile.daysPerWeek)} />
          <Metric noun="Week" value={cycle.weeks} />
          <Metric label="Reps a set" value={`${repLow}–${repHigh}`} />
        </MetricRow>
      </Card>
      <RowGroup title="Your first week" footer={pairings}>
        {cycle.sessions
          .filter(({ weekNo }) => weekNo === 1)
          .map((session, position) => (
            <SessionGlimpse
              key={session.id}
              title={`${position === 0 ? "Today" : weekdayName(session.date)} · ${SESSION_KIND_LABELS[session.kind]} · ${estimatedMinutes(session, cycle.phase, profile)}\u00a0min`}
              session={session}
            />
          ))}
      </RowGroup>
      <GapsNotice programme={programme} />
      <RowGroup
        footer={
          isPremium
            ? undefined
            : `Your first week is free. Premium continues the plan${extras.length > 0 ? " and adds what is locked here" : ""}.`
        }
      >
        {extras.map((field) => (
          <Row
            key={field}
            title={QUESTIONS[field].name}
            subtitle={answerLabel(field, profile)}
            trailing={!isPremium && <PremiumBadge />}
          />
        ))}
        {!!profile.spare?.length && (
          <Row
            title={QUESTIONS.spare.name}
            value={answerLabel("spare", profile)}
            onPress={() => setEditing("spare")}
          />
        )}
        <Row
          title={QUESTIONS.unit.name}
          value={answerLabel("unit", profile)}
          onPress={() => setEditing("unit")}
        />
      </RowGroup>
      <AnswerNote field="focusAreas" answers={profile} />
      <QuestionSheet field={editing} profile={profile} onSave={onAnswer} onClose={() => setEditing(null)} />
    </Screen>
  );
}
