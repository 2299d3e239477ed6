import { useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { themedStyles } from "@/hooks/useTheme";
import { hideToast, useToast } from "@/stores/toast";
import { Text } from "./Text";
import { TopLayer } from "./TopLayer";
import { Touchable } from "./Touchable";

/** In the order of mounting, which is the order of their layers. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsTopmost(): boolean {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids.at(-1) === id);
}

/** Mounted after the navigator and in each overlay, which would otherwise cover it. Only its action takes a tap. */
export function ToastHost() {
  const isTopmost = useIsTopmost();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, action } = useToast();
  if (message === null || !isTopmost) return null;
  return (
    <TopLayer announcement={message}>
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
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="row" color="onInk" style={styles.actionTitle}>
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </TopLayer>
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
