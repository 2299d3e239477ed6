import * as notifications from "expo-notifications";
import { beforeEach, expect, test, vi } from "vitest";

const phone = vi.hoisted(() => ({ pending: [], granted: false, answer: true }));

vi.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationChannelAsync: async () => null,
  // As on Android 13, which reports "denied" before it has asked.
  getPermissionsAsync: async () => ({
    status: phone.granted ? "granted" : "denied",
    granted: phone.granted,
    canAskAgain: true,
  }),
  requestPermissionsAsync: vi.fn(async () => ({ granted: (phone.granted = phone.answer) })),
  cancelAllScheduledNotificationsAsync: async () => void (phone.pending = []),
  dismissAllNotificationsAsync: async () => void (phone.delivered = []),
  scheduleNotificationAsync: async ({ trigger }) => void phone.pending.push(trigger.seconds),
}));

const restOf = (seconds) => [{ at: Date.now() + seconds * 1000, title: "Rest is over", body: "" }];
const settled = () => new Promise(setImmediate);

let scheduleAlerts;

beforeEach(async () => {
  Object.assign(phone, { pending: [], granted: false, answer: true });
  vi.clearAllMocks();
  vi.resetModules();
  ({ scheduleAlerts } = await import("./restAlert"));
});

test("a 2:00 rest leaves one alert, at 2:00, in place of any earlier one", async () => {
  scheduleAlerts(restOf(30));
  scheduleAlerts(restOf(120));
  await settled();
  expect(phone.pending).toEqual([120]);
});

test("a rest skipped at once leaves none", async () => {
  scheduleAlerts(restOf(120));
  scheduleAlerts([]);
  await settled();
  expect(phone.pending).toEqual([]);
});

test("an alert that was delivered is cleared", async () => {
  phone.delivered = ["Rest is over"];
  scheduleAlerts([]);
  await settled();
  expect(phone.delivered).toEqual([]);
});

test("a refusal is not asked about again", async () => {
  phone.answer = false;
  scheduleAlerts(restOf(30));
  scheduleAlerts(restOf(60));
  await settled();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledOnce();
  expect(phone.pending).toEqual([]);
});
