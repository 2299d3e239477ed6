import { View, type ViewProps, type ViewStyle } from "react-native";
import type { Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props extends ViewProps {
  gap?: keyof Theme["space"];
  /** Side by side, centred vertically. */
  row?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const ROW: ViewStyle = { flexDirection: "row", alignItems: "center" };
const GROW: ViewStyle = { flex: 1 };

export function Stack({ gap = "sm", row, grow, style, ...rest }: Props) {
  const { space } = useTheme();
  return <View style={[{ gap: space[gap] }, row && ROW, grow && GROW, style]} {...rest} />;
}
