import { useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { themedStyles } from "@/hooks/useTheme";
import { hideToast, useToast } from "@/stores/toast";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useIsCovered } from "./useIsCovered";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Mounted after the navigator, and again in a modal screen, which covers that one. An overlay shows the toast itself. */
export function ToastHost() {
  const id = useId();
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  const isCovered = useIsCovered();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return isNewest && !isCovered ? <Toast /> : null;
}

/** Only its action takes a tap. */
export function Toast() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, action } = useToast();
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View style={[styles.toast, { top }]}>
      <View role="alert" aria-live="polite" style={styles.message}>
        <Text variant="row" color="onInk">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.title}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="row" color="onInk" style={styles.actionTitle}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  toast: {
    position: "absolute",
    left: space.md,
    right: space.md,
    flexDirection: "row",
    marginTop: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    pointerEvents: "box-none",
  },
  message: { flex: 1, padding: space.lg, pointerEvents: "none" },
  action: { paddingRight: space.lg },
  actionTitle: { textDecorationLine: "underline" },
}));
