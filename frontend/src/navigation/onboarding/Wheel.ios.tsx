import { Picker } from "@react-native-picker/picker";
import { useTheme } from "@/hooks/useTheme";
import type { WheelProps } from "./Wheel";

export function Wheel({ label, choices, selected, onSelect }: WheelProps) {
  const { colors, size, type } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={selected}
      onValueChange={(_, position) => onSelect(position)}
      itemStyle={{ height: size.wheel, fontSize: type.metric.fontSize, color: colors.ink }}
    >
      {choices.map(({ title }, position) => (
        <Picker.Item key={title} label={title} value={position} />
      ))}
    </Picker>
  );
}
