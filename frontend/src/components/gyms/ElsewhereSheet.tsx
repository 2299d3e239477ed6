import { plusDays } from "@workout/engine/dates";
import { VISIT_DAYS, type Gym, type VisitLength } from "@workout/engine/gyms";
import { useState } from "react";
import { Segments } from "@/components/plan/Segments";
import { OptionCard, Row, RowGroup, Sheet, Stack } from "@/components/ui";
import { useVenueOn } from "@/hooks/useVenue";
import { attempt } from "@/stores/attempt";
import { endVisit, visitGym } from "@/stores/gymEdits";
import { useGyms } from "@/stores/gyms";
import { useProfile } from "@/stores/profile";
import { useToday } from "@/stores/today";
import { shortDate } from "@/utils/dateLabels";
import { NewGymSheet } from "./NewGymSheet";
import { equipmentLabel } from "./wording";

export function ElsewhereSheet({ onClose }: { onClose: () => void }) {
  const gyms = useGyms((state) => state.gyms);
  const usualId = useProfile(({ profile }) => profile?.gymId);
  const today = useToday((state) => state.today);
  const { gym: current, visit } = useVenueOn(today);
  const [length, setLength] = useState<VisitLength>(visit && visit.until > today ? "week" : "today");
  const [isAdding, setAdding] = useState(false);
  const weekEnds = visit && visit.until > today ? visit.until : plusDays(today, VISIT_DAYS.week - 1);

  function changeLength(next: VisitLength) {
    setLength(next);
    if (visit && next !== length) void attempt(() => visitGym(visit.gymId, next));
  }

  function choose({ id }: Gym) {
    onClose();
    return id === current?.id || attempt(() => (id === usualId ? endVisit() : visitGym(id, length)));
  }

  return (
    <Sheet
      visible
      title="Where are you training?"
      subtitle="Only what does not fit is replaced, and your plan does not change."
      onClose={onClose}
    >
      <Segments
        label="For how long"
        options={[
          { value: "today", title: "Today", hint: shortDate(today) },
          { value: "week", title: "This week", hint: `Until ${shortDate(weekEnds)}` },
        ]}
        value={length}
        onChange={changeLength}
      />
      <Stack role="radiogroup" aria-label="Gym">
        {gyms.map((gym) => (
          <OptionCard
            key={gym.id}
            title={gym.name}
            hint={`${gym.id === usualId ? "Your usual gym · " : ""}${equipmentLabel(gym)}`}
            selected={gym.id === current?.id}
            onPress={() => choose(gym)}
          />
        ))}
      </Stack>
      <RowGroup>
        <Row icon="plus" title="Somewhere new" onPress={() => setAdding(true)} />
      </RowGroup>
      {isAdding && <NewGymSheet visit={length} onSaved={onClose} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}
