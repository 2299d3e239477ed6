import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Stack, Text, type IconName } from "@/components/ui";
import { themedStyles } from "@/hooks/useTheme";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} />
      <Stack grow>
        <Stack gap="xxs" accessible>
          <Text variant="row">{title}</Text>
          <Text variant="hint">{message}</Text>
        </Stack>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  notice: {
    flexDirection: "row",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
