import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { takesSecondTaps } from "./doubleTap";

/** Keeps the app a centred, phone-wide column in a wide window. */
export function PhoneColumn({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surround} {...takesSecondTaps}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  surround: { flex: 1, alignItems: "center", backgroundColor: colors.surround },
  column: { flex: 1, width: "100%", maxWidth: size.column, overflow: "hidden", backgroundColor: colors.page },
}));
