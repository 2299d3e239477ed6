import * as notifications from "expo-notifications";
import { beforeEach, expect, test, vi } from "vitest";
import { scheduleAlerts } from "./restAlert";

const phone = vi.hoisted(() => ({ pending: [], status: "undetermined", answer: true }));

vi.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: phone.status, granted: phone.status === "granted" }),
  requestPermissionsAsync: vi.fn(async () => {
    phone.status = phone.answer ? "granted" : "denied";
    return { granted: phone.answer };
  }),
  cancelAllScheduledNotificationsAsync: async () => void (phone.pending = []),
  scheduleNotificationAsync: async ({ trigger }) => void phone.pending.push(trigger.seconds),
}));

const restOf = (seconds) => [{ at: Date.now() + seconds * 1000, title: "Rest is over", body: "" }];
const settled = () => new Promise(setImmediate);

beforeEach(() => {
  Object.assign(phone, { pending: [], status: "undetermined", answer: true });
  vi.clearAllMocks();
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

test("a refusal is not asked about again", async () => {
  phone.answer = false;
  scheduleAlerts(restOf(30));
  scheduleAlerts(restOf(60));
  await settled();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledOnce();
  expect(phone.pending).toEqual([]);
});
