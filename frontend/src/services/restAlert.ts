import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { createQueue } from "@/utils/queue";
import { now } from "./clock";
import { offerExactAlarms } from "./exactAlarms";

export interface TimerAlert {
  at: number;
  title: string;
  body: string;
}

const CHANNEL = "timers";

let hasAsked = false;

async function mayNotify(): Promise<boolean> {
  // Android 13 asks for the permission only once a channel exists. Elsewhere this does nothing.
  await setNotificationChannelAsync(CHANNEL, {
    name: "Rest and interval timers",
    importance: AndroidImportance.HIGH,
  });
  // Its status is "denied" before it has ever asked, so only canAskAgain tells the two apart.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await requestPermissionsAsync()).granted;
}

async function replaceAlerts(alerts: TimerAlert[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  if (alerts.length === 0 || !(await mayNotify())) return;
  for (const { at, title, body } of alerts) {
    const seconds = Math.round((at - now()) / 1000);
    if (seconds < 1) continue;
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId: CHANNEL },
    });
  }
  await offerExactAlarms();
}

// In turn, or a slow schedule could land after the cancellation that was meant for it.
const enqueue = createQueue();

/** Replaces the pending alerts and clears delivered ones. With no handler set, none shows while the app is in front. */
export function scheduleAlerts(alerts: TimerAlert[]): void {
  enqueue(() => replaceAlerts(alerts)).catch(console.warn);
}
