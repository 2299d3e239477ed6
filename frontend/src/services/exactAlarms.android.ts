import { Alert, Linking, Platform } from "react-native";
import { secrets } from "./secrets";

/** Android 12 brought the switch, and 14 turned it off for new installs. */
const HAS_SWITCH = Number(Platform.Version) >= 31;
const STARTS_OFF = Number(Platform.Version) >= 34;
/** Kept out of the database, since a backup restored on a new phone must not answer for that phone. */
const OFFERED = "exactAlarmsOffered";

const openSettings = () =>
  void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(console.warn);

export const openExactAlarmSettings = HAS_SWITCH ? openSettings : null;

export async function offerExactAlarms(): Promise<void> {
  if (!STARTS_OFF || (await secrets.get(OFFERED))) return;
  await secrets.set(OFFERED, "yes");
  Alert.alert(
    "Get rest alerts on time?",
    "With the screen off, Android can hold an alert back for minutes. Choose Workout Plan in the list, and allow alarms and reminders.",
    [
      { text: "Not now", style: "cancel" },
      { text: "Open settings", onPress: openSettings },
    ],
  );
}
