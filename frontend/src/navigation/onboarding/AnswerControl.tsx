import { Icon, OptionCard, Stack, Text } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";
import type { Answers } from "@/stores/onboarding";
import { EquipmentPicker } from "./EquipmentPicker";
import { FocusPicker } from "./FocusPicker";
import { JointPicker } from "./JointPicker";
import { QUESTIONS, type Choice, type Field } from "./questions";
import { Wheel } from "./Wheel";

interface Props {
  field: Field;
  answers: Partial<Answers>;
  onChange: (change: Partial<Answers>) => void;
}

/** A question's choices, the same in onboarding and in Settings. */
export function AnswerControl({ field, answers, onChange }: Props) {
  const { name, control } = QUESTIONS[field];
  const choices: Choice[] = QUESTIONS[field].choices;
  const selected = choices.findIndex(({ value }) => value === answers[field]);
  const select = (position: number) => onChange({ [field]: choices[position]?.value });

  if (control === "wheel")
    return <Wheel label={name} choices={choices} selected={selected} onSelect={select} />;
  if (field === "equipment")
    return <EquipmentPicker equipment={answers.equipment} gear={answers.gear} onChange={onChange} />;
  if (field === "spare")
    return <JointPicker joints={answers.spare} onChange={(spare) => onChange({ spare })} />;
  if (field === "focusAreas") {
    return (
      <FocusPicker
        gender={answers.gender}
        areas={answers.focusAreas}
        onChange={(focusAreas) => onChange({ focusAreas })}
      />
    );
  }
  return (
    <Stack role="radiogroup" aria-label={name}>
      {choices.map(({ title, hint, icon }, position) => (
        <OptionCard
          key={title}
          title={title}
          hint={hint}
          icon={icon}
          selected={position === selected}
          onPress={() => select(position)}
        />
      ))}
    </Stack>
  );
}

export function AnswerNote({ field, answers }: Omit<Props, "onChange">) {
  const styles = useStyles();
  const note = QUESTIONS[field].note?.(answers);
  return note ? (
    <Stack row gap="md" aria-live="polite" style={styles.note}>
      <Icon name="info" />
      <Stack grow>
        <Text>{note}</Text>
      </Stack>
    </Stack>
  ) : null;
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  note: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.fill },
}));
