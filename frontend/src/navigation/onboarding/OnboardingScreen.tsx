import { useNavigation } from "@react-navigation/native";
import { profileSchema } from "@workout/engine/profile";
import { useCallback, useEffect, useMemo, useState } from "react";
import * as v from "valibot";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { attempt } from "@/stores/attempt";
import { finishOnboarding, onboardingDraft, type Answers } from "@/stores/onboarding";
import { useProfile } from "@/stores/profile";
import type { Field } from "./questions";
import { QuestionStep } from "./QuestionStep";
import { RevealStep } from "./RevealStep";
import { WelcomeStep } from "./WelcomeStep";

const ASKED: Field[] = [
  "goal",
  "experience",
  "gender",
  "daysPerWeek",
  "sessionMinutes",
  "equipment",
  "focusAreas",
  "cardioType",
  "healthSync",
];

export function OnboardingScreen() {
  const navigation = useNavigation();
  const hasProfile = useProfile((state) => state.profile !== null);
  const [draft, setDraft] = useState(onboardingDraft.get);
  const { step, answers } = draft;
  const profile = useMemo(() => v.safeParse(profileSchema, answers), [answers]);

  const answer = (change: Partial<Answers>) =>
    setDraft((now) => ({ ...now, answers: { ...now.answers, ...change } }));
  const next = useCallback(() => setDraft((now) => ({ ...now, step: step + 1 })), [step]);
  const back = useCallback(() => setDraft((now) => ({ ...now, step: step - 1 })), [step]);
  const leave = useCallback(() => navigation.reset({ routes: [{ name: "Tabs" }] }), [navigation]);

  useEffect(() => {
    if (draft !== onboardingDraft.get()) void attempt(() => onboardingDraft.set(draft));
  }, [draft]);

  useEffect(() => {
    if (hasProfile) leave();
  }, [hasProfile, leave]);

  useHardwareBack(step > 0 ? back : null);

  const field = ASKED[step - 1];
  if (field) {
    return (
      <QuestionStep
        key={field}
        field={field}
        beside={field === "focusAreas" ? "spare" : undefined}
        answers={answers}
        progress={step / (ASKED.length + 1)}
        onAnswer={answer}
        onNext={next}
        onBack={back}
      />
    );
  }
  if (step === 0 || !profile.success) {
    // An import from the welcome may have set the unit meanwhile.
    return (
      <WelcomeStep onStart={() => setDraft({ ...onboardingDraft.get(), step: 1 })} onLookAround={leave} />
    );
  }
  const finish = () => finishOnboarding({ ...profile.output, healthSync: answers.healthSync === true });
  return (
    <RevealStep profile={profile.output} onAnswer={answer} onDone={() => attempt(finish)} onBack={back} />
  );
}
