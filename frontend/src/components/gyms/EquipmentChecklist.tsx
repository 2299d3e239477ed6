import { catalog, type Equipment } from "@workout/engine/catalog";
import { CHECKLIST } from "@workout/engine/gyms";
import { fitsGear, GYMS, PRESET_GEAR } from "@workout/engine/profile";
import { Chip, ChipRow, Section, Text } from "@/components/ui";
import { EQUIPMENT_LABELS, GYM_LABELS } from "@/constants/labels";
import { toggled } from "@/utils/toggled";

const GROUPS = ["Weights and bench", "Bars and bands", "Machines and stations"] as const;
const [WEIGHTS, BARS, MACHINES] = GROUPS;

const GROUP_OF: Record<(typeof CHECKLIST)[number], (typeof GROUPS)[number]> = {
  dumbbell: WEIGHTS,
  barbell: WEIGHTS,
  kettlebell: WEIGHTS,
  bench: WEIGHTS,
  ez_bar: WEIGHTS,
  trap_bar: WEIGHTS,
  weight_plate: WEIGHTS,
  pull_up_bar: BARS,
  dip_bars: BARS,
  band: BARS,
  ab_wheel: BARS,
  cable: MACHINES,
  machine: MACHINES,
  smith_machine: MACHINES,
  landmine: MACHINES,
  preacher_bench: MACHINES,
  roman_chair: MACHINES,
};

interface Props {
  gear: readonly Equipment[];
  onChange: (gear: readonly Equipment[]) => void;
}

export function EquipmentChecklist({ gear, onChange }: Props) {
  return (
    <>
      {GROUPS.map((group) => (
        <Section key={group} title={group}>
          <ChipRow>
            {CHECKLIST.filter((piece) => GROUP_OF[piece] === group).map((piece) => (
              <Chip
                key={piece}
                title={EQUIPMENT_LABELS[piece]}
                selected={gear.includes(piece)}
                onPress={() => onChange(toggled(gear, piece))}
              />
            ))}
          </ChipRow>
        </Section>
      ))}
      <Section title="Start over from">
        <ChipRow>
          {GYMS.map((preset) => (
            <Chip key={preset} title={GYM_LABELS[preset]} onPress={() => onChange(PRESET_GEAR[preset])} />
          ))}
          <Chip title="Nothing" onPress={() => onChange([])} />
        </ChipRow>
      </Section>
    </>
  );
}

export function FittingCount({ gear }: Pick<Props, "gear">) {
  const count = catalog.filter((exercise) => fitsGear(exercise, gear)).length;
  return (
    <Text variant="hint" centered aria-live="polite">
      {`${count} exercises fit${gear.length === 0 ? " with no equipment" : ""}.`}
    </Text>
  );
}
