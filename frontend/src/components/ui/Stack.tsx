import { StyleSheet, View, type ViewProps } from "react-native";
import { themes, type Theme } from "@/constants/theme";
import { mapValues } from "@/utils/mapValues";

interface Props extends ViewProps {
  gap?: keyof Theme["space"];
  /** Side by side, centred vertically. */
  row?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = "sm", row, grow, style, ...rest }: Props) {
  return <View style={[gaps[gap], row && styles.row, grow && styles.grow, style]} {...rest} />;
}

const gaps = StyleSheet.create(mapValues(themes.light.space, (gap) => ({ gap })));
const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, grow: { flex: 1 } });
