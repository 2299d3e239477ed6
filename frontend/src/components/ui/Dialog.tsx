import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmTitle: string;
  onConfirm: () => unknown;
  /** Null for a notice with one button. */
  cancelTitle?: string | null;
  /** Also the scrim, Escape and Android's back button. */
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

export function Dialog(props: Props) {
  const {
    visible,
    title,
    message,
    confirmTitle,
    onConfirm,
    cancelTitle = "Cancel",
    onCancel,
    destructive,
    busy,
  } = props;
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <View style={styles.centre}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Stack>
            <Text variant="heading">{title}</Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </Stack>
          {props.children}
          <Stack>
            <Button
              title={confirmTitle}
              variant={destructive ? "destructive" : "primary"}
              busy={busy}
              onPress={onConfirm}
            />
            {cancelTitle ? <Button title={cancelTitle} variant="secondary" onPress={onCancel} /> : null}
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, border }) => ({
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.gutter,
    pointerEvents: "box-none",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: size.dialog,
    borderRadius: radius.hero,
    borderWidth: border.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: space.gutter, padding: space.gutter },
}));
