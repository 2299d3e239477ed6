import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles } from "@/hooks/useTheme";

interface Props extends Omit<PressableProps, "style" | "children" | "role"> {
  /** What a screen reader says. */
  label: string;
  role?: "button" | "link" | "radio" | "checkbox" | "switch" | "tab";
  /** The state of a radio, checkbox, switch or tab. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Touchable({ label, role = "button", selected, disabled, style, ...rest }: Props) {
  const styles = useStyles();
  const isCheckable = role === "radio" || role === "checkbox" || role === "switch";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? !!selected : undefined}
      aria-selected={role === "tab" ? !!selected : undefined}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ size, opacity }) => ({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: "center" },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
