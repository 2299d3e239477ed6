import type { ReactNode, Ref } from "react";
import { View, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { scaledFont } from "./fontScale";
import { Icon, type IconName } from "./Icon";
import { Input } from "./Input";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  /** After the text: a unit, or a button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, error, hint, icon, trailing, style, ...input }: Props) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && <Text variant="chip">{label}</Text>}
      <View style={[styles.box, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={[styles.input, input.multiline && styles.lines]}
          {...input}
        />
        {trailing}
      </View>
      {error ? <InlineError message={error} /> : hint ? <Text variant="hint">{hint}</Text> : null}
    </Stack>
  );
}

export function InlineError({ message }: { message: string }) {
  return (
    <Text variant="hint" color="destructive" role="alert" aria-live="assertive">
      {message}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, border, type }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: border.outline,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  lines: { paddingVertical: space.md, verticalAlign: "top" },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    fontSize: scaledFont(type.input, MAX_FONT_SCALE).fontSize,
    color: colors.ink,
    // The caret shows the focus; a browser's ring would sit inside the box.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
