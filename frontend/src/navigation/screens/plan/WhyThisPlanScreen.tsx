import { useNavigation } from "@react-navigation/native";
import { PlanError } from "@workout/engine/plan";
import { explanationOf, GapsNotice } from "@/components/plan/GapsNotice";
import { NoPlan } from "@/components/plan/NoPlan";
import { repsOfPhase } from "@/components/plan/sessionFacts";
import { Row, RowGroup, Screen } from "@/components/ui";
import { GOAL_LABELS, PHASE_LABELS } from "@/constants/labels";
import { usePlan } from "@/stores/plan";
import { useProfile } from "@/stores/profile";
import { WeeklyVolume } from "./WeeklyVolume";

const TITLE = "Why this plan";

export function WhyThisPlanScreen() {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  const profile = useProfile((state) => state.profile);
  if (!programme || !profile) return <NoPlan title={TITLE} onBack={navigation.goBack} />;
  const why = explanationOf(programme);
  const { phase } = programme.cycle;
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      {!(why instanceof PlanError) && (
        <>
          <RowGroup>
            <Row icon="calendar" title="The split" subtitle={why.split} />
            <Row icon="link" title="The pairings" subtitle={why.pairings} />
            <Row icon="target" title={GOAL_LABELS[profile.goal]} subtitle={why.goal} />
            <Row icon="flag" title={`${PHASE_LABELS[phase]}, ${repsOfPhase(phase)}`} subtitle={why.phase} />
          </RowGroup>
          <WeeklyVolume volume={why.volume} gender={profile.gender} />
        </>
      )}
      <GapsNotice programme={programme} />
    </Screen>
  );
}
