import { Stack, OptionCard, Text } from "@/components/ui";

interface Props<Value> {
  title: string;
  hint: string;
  options: { value: Value; title: string; hint?: string }[];
  answer: Value | undefined;
  onAnswer: (value: Value) => void;
}

export function Question<Value>({ title, hint, options, answer, onAnswer }: Props<Value>) {
  return (
    <Stack role="radiogroup" aria-label={title}>
      <Text variant="label">{title}</Text>
      <Text color="muted">{hint}</Text>
      {options.map(({ value, ...words }) => (
        <OptionCard
          key={words.title}
          {...words}
          selected={answer === value}
          onPress={() => onAnswer(value)}
        />
      ))}
    </Stack>
  );
}
