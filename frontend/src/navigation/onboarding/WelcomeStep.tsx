import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Button, Chip, Screen, Stack, Text } from "@/components/ui";
import { useRestoreBackup } from "@/components/recovery/useRestoreBackup";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useHasHistory } from "@/stores/log";
import mark from "../../../assets/mark.json";

interface Props {
  onStart: () => void;
  onLookAround: () => void;
}

export function WelcomeStep({ onStart, onLookAround }: Props) {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const restore = useRestoreBackup(useHasHistory());
  return (
    <Screen
      footer={
        <>
          <Button title="Build my plan" onPress={onStart} />
          <Button title="Look around first" variant="plain" compact onPress={onLookAround} />
        </>
      }
    >
      <View aria-hidden style={styles.mark}>
        <Svg width={size.mark} height={size.mark} viewBox={`0 0 ${mark.side} ${mark.side}`}>
          {mark.bars.map((bar) => (
            <Rect key={bar.x} {...bar} rx={mark.rounding} fill={colors.ink} />
          ))}
        </Svg>
      </View>
      <Stack gap="md">
        <Text variant="hero" centered>
          {"Always know\nwhat to lift next."}
        </Text>
        <Text color="muted" centered>
          Your own plan, the right weight for each set, and a video to show you how.
        </Text>
      </Stack>
      <View style={styles.ways}>
        <Chip icon="log-in" title="Import workouts" onPress={() => navigation.navigate("Import")} />
        <Chip
          icon="download"
          title={restore.isReading ? "Reading the file…" : "Restore a backup"}
          onPress={restore.choose}
        />
      </View>
      {restore.dialog}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  ways: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
  mark: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
}));
