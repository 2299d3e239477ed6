import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { restartApp } from "./restart";

const systemZone = () => getCalendars()[0].timeZone;

/**
 * Hermes reads the time zone when it starts, and JavaScript cannot make it read again. So the app restarts
 * when it comes forward in another zone; an open workout resumes, as after any restart.
 */
export function followTimeZone(): void {
  const zoneAtStart = systemZone();
  AppState.addEventListener(
    "change",
    (state) => state === "active" && systemZone() !== zoneAtStart && restartApp(),
  );
}
