import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/useTheme";
import { useToast } from "@/stores/toast";
import { Text } from "./Text";
import { TopLayer } from "./TopLayer";

/** Mounted once, after the navigator. It never takes a tap. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useToast((toast) => toast.message);
  if (message === null) return null;
  return (
    <TopLayer announcement={message}>
      <View role="alert" aria-live="polite" style={[styles.toast, { top }]}>
        <Text variant="row" color="onInk">
          {message}
        </Text>
      </View>
    </TopLayer>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  toast: {
    position: "absolute",
    left: space.md,
    right: space.md,
    marginTop: space.sm,
    padding: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    pointerEvents: "none",
  },
}));
