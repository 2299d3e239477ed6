import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { PremiumBadge } from "@/components/premium/PremiumLock";
import { Row, RowGroup, ToggleRow } from "@/components/ui";
import { PLATFORM } from "@/constants/platform";
import { useGate } from "@/hooks/useGate";
import { type ProfileField } from "@/navigation/onboarding/questions";
import { attempt } from "@/stores/attempt";
import type { PremiumFeature } from "@/stores/gate";
import { useGym, useGyms } from "@/stores/gyms";
import { setHealthSync } from "@/stores/health";
import { usePlan } from "@/stores/plan";
import type { StoredProfile } from "@/stores/profile";
import { editProfile } from "@/stores/profileEdits";
import { QuestionSheet } from "../../onboarding/QuestionSheet";
import { answerLabel, QUESTIONS } from "../../onboarding/questions";
import { shownBodyMass } from "./bodyMass";
import { BodyMassSheet } from "./BodyMassSheet";

/** Everything that needs a profile. */
export function TrainingSections({ profile }: { profile: StoredProfile }) {
  const navigation = useNavigation();
  const gate = useGate();
  const excluded = usePlan(({ programme }) => programme?.memory.excluded.length ?? 0);
  const usualGym = useGym(profile.gymId);
  const gymCount = useGyms(({ gyms }) => gyms.length);
  const [editing, setEditing] = useState<ProfileField | "bodyMass" | null>(null);
  const close = () => setEditing(null);

  function answerRow(field: ProfileField, feature?: PremiumFeature) {
    const title = QUESTIONS[field].name;
    const answer = answerLabel(field, profile);
    return feature && gate.isLocked(feature) ? (
      <Row
        title={title}
        subtitle={answer}
        label={`${title}, ${answer}, unlock with Premium`}
        trailing={<PremiumBadge />}
        onPress={() => gate.openPaywall(feature)}
      />
    ) : (
      <Row title={title} value={answer} onPress={() => setEditing(field)} />
    );
  }

  return (
    <>
      <RowGroup
        title="Training"
        footer="A change rebuilds the sessions still to come. Your history stays as it is."
      >
        {answerRow("goal")}
        {answerRow("experience")}
        <Row
          title={QUESTIONS.daysPerWeek.name}
          value={answerLabel("daysPerWeek", profile)}
          onPress={() => navigation.navigate("Weekdays")}
        />
        {answerRow("sessionMinutes")}
        {answerRow("focusAreas", "focus")}
        {answerRow("spare")}
        {answerRow("cardioType", "cardio")}
      </RowGroup>
      <RowGroup title={gymCount > 1 ? `Gym · ${usualGym?.name}` : "Gym"}>
        {answerRow("equipment")}
        <Row
          title="Your weights"
          onPress={() => navigation.navigate("GymWeights", { gymId: profile.gymId })}
        />
        <Row title="Your gyms" value={String(gymCount)} onPress={() => navigation.navigate("Gyms")} />
        <Row
          title="Excluded exercises"
          value={excluded > 0 ? String(excluded) : "None"}
          onPress={() => navigation.navigate("ExcludedExercises")}
        />
        {answerRow("unit")}
      </RowGroup>
      <RowGroup title="You" footer={QUESTIONS.healthSync.hint}>
        {answerRow("gender")}
        <Row
          title="Body mass"
          value={
            profile.bodyMassKg === null
              ? "Not set"
              : `${shownBodyMass(profile.bodyMassKg, profile.unit)} ${profile.unit}`
          }
          onPress={() => setEditing("bodyMass")}
        />
        <ToggleRow
          title={`Save workouts to ${PLATFORM.health}`}
          value={profile.healthSync}
          onChange={(isOn) => void attempt(() => setHealthSync(isOn))}
        />
      </RowGroup>
      <QuestionSheet
        field={editing === "bodyMass" ? null : editing}
        profile={profile}
        onSave={(change) => void attempt(() => editProfile(change))}
        onClose={close}
      />
      {editing === "bodyMass" && <BodyMassSheet profile={profile} onClose={close} />}
    </>
  );
}
