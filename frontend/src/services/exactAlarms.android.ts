import { Linking, Platform } from "react-native";

const FIRST_VERSION_THAT_DELAYS = 31;

export const openExactAlarmSettings =
  Number(Platform.Version) >= FIRST_VERSION_THAT_DELAYS
    ? () => void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(console.warn)
    : null;
