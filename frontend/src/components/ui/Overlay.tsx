import type { ReactNode } from "react";
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { OverlayWindow } from "./OverlayWindow";
import { Toast } from "./ToastHost";
import { useIsCovered } from "./useIsCovered";
import { useSinglePress } from "./useSinglePress";

interface Props {
  label: string;
  onDismiss: () => void;
  scrimOpacity?: Animated.AnimatedInterpolation<number>;
  children: ReactNode;
}

/** The modal layer under sheets and dialogs: a scrim, and a column that keeps clear of the keyboard. */
export function Overlay({ label, onDismiss, scrimOpacity, children }: Props) {
  const styles = useStyles();
  const isCovered = useIsCovered();
  const { press } = useSinglePress(onDismiss);
  return (
    <OverlayWindow label={label} isCovered={isCovered} onDismiss={onDismiss}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, { opacity: scrimOpacity }]}>
        <Pressable tabIndex={-1} onPress={press} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={styles.column}>
        {children}
        {!isCovered && <Toast />}
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  scrim: { backgroundColor: colors.scrim },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center", pointerEvents: "box-none" },
}));
