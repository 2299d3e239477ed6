import { StackActions, useNavigation } from "@react-navigation/native";
import { chainOf, type Exercise } from "@workout/engine/catalog";
import { itemsOf, pendingProgressions, type Programme } from "@workout/engine/plan";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Icon, Row, RowGroup } from "@/components/ui";
import { usePlan } from "@/stores/plan";

function placeIn(programme: Programme, id: string): string | undefined {
  const isPlanned = programme.cycle.sessions.some((session) =>
    itemsOf(session).some(({ exerciseId }) => exerciseId === id),
  );
  if (isPlanned) return "in your plan now";
  return pendingProgressions(programme).some(({ to, kept }) => to === id && !kept)
    ? "yours from next cycle"
    : undefined;
}

export function Chain({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  const chain = chainOf(exercise);
  const here = chain.indexOf(exercise);
  if (chain.length === 1) {
    return (
      <RowGroup title="Progression chain">
        <Row title="This move stands alone" subtitle="It gets harder with more weight, reps or time." />
      </RowGroup>
    );
  }
  return (
    <RowGroup
      title="Progression chain"
      footer="Easiest first. Do well on a step, and your next cycle moves you up."
    >
      {chain.map(({ id, name }, step) => {
        const place = programme && placeIn(programme, id);
        const rank = step === here ? "This exercise" : step < here ? "Easier" : "Harder";
        return (
          <Row
            key={id}
            leading={<ExerciseStill exerciseId={id} />}
            title={name}
            subtitle={place ? `${rank} · ${place}` : rank}

            trailing={place ? <Icon name="map-pin" color="live" /> : undefined}
            onPress={
              step === here
                ? undefined
                : () => navigation.dispatch(StackActions.push("ExerciseDetail", { exerciseId: id }))
            }
          />
        );
      })}
    </RowGroup>
  );
}
