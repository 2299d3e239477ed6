import { useEffect, useMemo, useState, type ReactNode } from "react";
import {
  Animated,
  Easing,
  PanResponder,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { Footer, useOverflow } from "./Footer";
import { IconButton } from "./IconButton";
import { NATIVE_DRIVER } from "./nativeDriver";
import { Overlay } from "./Overlay";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { useFadeMs } from "./useFadeMs";
import { useIsCramped } from "./useIsCramped";

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => unknown;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** False where the content is its own list. The sheet is then as tall as it can be, and has no gutter. */
  scroll?: boolean;
  children: ReactNode;
}

const SPRING = { toValue: 0, speed: 20, bounciness: 0, useNativeDriver: NATIVE_DRIVER };

/**
 * It slides away when the trainee dismisses it, but goes at once when `visible` turns false, since iOS
 * cannot present the next modal while one is still leaving.
 */
export const Sheet = ({ visible, ...rest }: Props) => (visible ? <OpenSheet {...rest} /> : null);

function OpenSheet({ title, subtitle, onClose, footer, scroll = true, children }: Omit<Props, "visible">) {
  const { motion, space } = useTheme();
  const fadeMs = useFadeMs();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { overflows, measuring } = useOverflow();
  const isCramped = useIsCramped();
  const hint = subtitle ? <Text variant="hint">{subtitle}</Text> : null;
  const [drop] = useState(() => new Animated.Value(height));
  const [phase, setPhase] = useState<"arriving" | "open" | "leaving">("arriving");
  const isLeaving = phase === "leaving";
  const leave = () => setPhase("leaving");

  useEffect(() => {
    if (phase !== "arriving") return;
    Animated.timing(drop, {
      toValue: 0,
      duration: fadeMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start(() => setPhase((now) => (now === "arriving" ? "open" : now)));
  }, [drop, phase, fadeMs]);

  useEffect(() => {
    if (!isLeaving) return;
    Animated.timing(drop, { toValue: height, duration: fadeMs, useNativeDriver: NATIVE_DRIVER }).start(
      ({ finished }) => {
        if (!finished) return;
        onClose();
        // An owner that keeps it open, to ask about unsaved text, gets it back.
        setPhase("arriving");
      },
    );
  }, [drop, isLeaving, height, fadeMs, onClose]);

  const drag = useMemo(() => {
    const settle = () => Animated.spring(drop, SPRING).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy }) => (dy > motion.dragToClose ? setPhase("leaving") : settle()),
      onPanResponderTerminate: settle,
    });
  }, [drop, motion]);

  return (
    <Overlay
      label={title}
      onDismiss={leave}
      scrimOpacity={drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] })}
    >
      <View style={[styles.above, !scroll && styles.least, { minHeight: insets.top + space.xxl }]} />
      <Animated.View
        style={[
          styles.sheet,
          !scroll && styles.fill,
          { paddingBottom: insets.bottom, transform: [{ translateY: drop }] },
        ]}
      >
        <View style={styles.grip} {...drag.panHandlers}>
          <View style={styles.handle} />
          <Stack row>
            <Stack grow gap="xxs">
              <Text variant={isCramped ? "row" : "heading"} role="heading">
                {title}
              </Text>
              {!isCramped && hint}
            </Stack>
            <IconButton icon="x" label="Close" variant="plain" onPress={leave} />
          </Stack>
        </View>
        {scroll ? (
          <ScrollView
            {...measuring}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {isCramped && hint}
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer isRuled={overflows}>{footer}</Footer> : null}
      </Animated.View>
      {/* A tap at a moving sheet would land on the scrim, or on the wrong row. */}
      {phase !== "open" && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size, border }) => ({
  above: { flexGrow: 1, pointerEvents: "none" },
  least: { flexGrow: 0 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderTopWidth: border.hairline,
    borderColor: colors.outline,
  },
  grip: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    userSelect: "none",
  },
  handle: {
    width: size.circle,
    height: size.bar,
    alignSelf: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
}));
