import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size="large" />
      </View>
      <Text variant="label" centered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size, radius }) => ({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xl },
  disc: {
    width: size.option,
    height: size.option,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
