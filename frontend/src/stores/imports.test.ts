import { itemsOf, regenerate } from "@workout/engine/plan";
import { readHistory } from "@workout/engine/transfer";
import { weightOf } from "@workout/engine/weights";
import { beforeEach, expect, test, vi } from "vitest";
import { ANSWERS, freshApp, subscribe } from "@/testing/app";
import { countStatements, damage, failAfter } from "@/testing/faults";
import { contents, disk, rows } from "@/testing/sqlite";
import { dueSession, trainNextSession } from "@/testing/training";
import { bytesOf, longHevyFile, strongFile } from "../../../engine/src/transfer/testing/files";
import { suggestedKg } from "./advice";
import { saveCsvExport } from "./csvExport";
import { useCustomExercises } from "./customExercises";
import { hydrateStores } from "./hydrate";
import { chooseExport, importChoices, importHistory, loadPastImports, undoImport } from "./imports";
import { changeLog, loadWholeLog, useLog } from "./log";
import { onboardingDraft } from "./onboarding";
import { changePlan, currentProgramme } from "./plan";
import { completeOnboarding } from "./profileEdits";

const phone = vi.hoisted(() => ({ saved: "", picked: null }));
vi.mock("@/services/files", () => ({
  offerFile: async (_name, text) => (phone.saved = text),
  pickFile: async () => phone.picked,
  discardCopies: () => undefined,
}));
vi.mock("expo-localization", () => ({ getLocales: () => [{ measurementSystem: "metric" }] }));
vi.mock("./health", () => ({ syncHealth: async () => undefined }));

async function bringIn(text, { unit = "kg", choices = importChoices.get(), onSaved = undefined } = {}) {
  phone.picked = { name: "export.csv", bytes: text.length, data: async () => bytesOf(text) };
  const { file, fileName } = await chooseExport();
  return importHistory(fileName, readHistory(file, { unit }), choices, onSaved);
}

const threeSets = (name, weight) => [1, 2, 3].map((order) => `${name},${order},${weight},10`);
const SESSION = [
  ...threeSets("Front Squat (Barbell)", 80),
  ...threeSets("Bench Press (Dumbbell)", 30),
  "Katana Thing,1,10,12",
];
const onDays = (...days) =>
  strongFile(Object.fromEntries(days.map((day) => [`2026-12-${day} 18:00:00`, SESSION])));
const planned = () => currentProgramme().cycle.sessions.flatMap(itemsOf);
const plannedIds = () => planned().map(({ exerciseId }) => exerciseId);
const customNames = () => Object.values(useCustomExercises.getState()).map(({ custom }) => custom.name);

beforeEach(async () => {
  vi.setSystemTime(new Date(2027, 0, 4, 9));
  await freshApp();
});

test("the same file twice, then a later export of it, doubles nothing", async () => {
  expect(await bringIn(onDays(21, 23))).toMatchObject({
    workouts: 2,
    from: "2026-12-21",
    until: "2026-12-23",
  });
  const before = contents();
  expect(await bringIn(onDays(21, 23))).toBeNull();
  expect(contents()).toEqual(before);

  const [first] = await loadWholeLog();
  await changeLog({ save: [{ ...first, date: "2026-11-01", exercises: first.exercises.slice(1) }] });
  expect(await bringIn(onDays(21, 23, 28))).toMatchObject({ workouts: 1, from: "2026-12-28" });
  expect(await loadWholeLog()).toHaveLength(3);
  expect(customNames()).toEqual(["Katana Thing"]);
});

test("a first plan takes the history's main lifts, at their weights and in their unit", async () => {
  await bringIn(onDays(26, 28, 30), { unit: "lb" });
  expect(onboardingDraft.get().answers.unit).toBe("lb");
  await completeOnboarding({ ...ANSWERS, unit: "lb" });
  const squat = itemsOf(dueSession()).find(({ exerciseId }) => exerciseId === "barbell-front-squat");
  expect(suggestedKg(squat, "2027-01-04")).toBeCloseTo(weightOf(80, "lb").weightKg);
  expect(plannedIds()).toContain("dumbbell-bench-press");
});

test("a plan that has not begun follows a later import, and goes back when that is undone", async () => {
  await completeOnboarding(ANSWERS);
  const before = plannedIds();
  expect(itemsOf(dueSession())[0].exerciseId).not.toBe("barbell-front-squat");
  const { id } = await bringIn(onDays(26, 28, 30));
  expect(itemsOf(dueSession())[0].exerciseId).toBe("barbell-front-squat");
  await undoImport(id);
  expect(plannedIds()).toEqual(before);
});

test("a cycle that has begun keeps its exercises, until it is regenerated", async () => {
  await subscribe();
  await completeOnboarding(ANSWERS);
  await trainNextSession();
  const before = plannedIds();
  await bringIn(onDays(26, 28, 30));
  expect(plannedIds()).toEqual(before);
  expect(currentProgramme().memory.familiar).toEqual([]);
  await changePlan(regenerate);
  expect(currentProgramme().memory.familiar).toEqual(["barbell-front-squat", "dumbbell-bench-press"]);
});

test("imported workouts are never due to the health store", async () => {
  await completeOnboarding({ ...ANSWERS, healthSync: true });
  await bringIn(onDays(21, 23));
  expect(rows("SELECT DISTINCT health_sync_state FROM workout_records")).toEqual([["off"]]);
});

test("undo removes one import, and the custom exercises that nothing else uses", async () => {
  await completeOnboarding(ANSWERS);
  await trainNextSession();
  const [log, { states }] = [await loadWholeLog(), useLog.getState()];
  const [first, second] = [await bringIn(onDays(21)), await bringIn(onDays(21, 23))];
  expect(await loadPastImports()).toEqual([second, first]);

  await undoImport(first.id);
  expect(await loadPastImports()).toEqual([second]);
  expect(customNames()).toEqual(["Katana Thing"]);
  await undoImport(second.id);
  await undoImport(second.id);
  expect(customNames()).toEqual([]);
  expect(await loadWholeLog()).toEqual(log);
  expect(useLog.getState().states).toEqual(states);
  expect(damage()).toEqual([]);
});

test("a changed match is remembered for the next file", async () => {
  await bringIn(onDays(21), { choices: [{ key: "katana thing", exerciseId: "cable-pushdown" }] });
  await hydrateStores();
  await bringIn(onDays(23));
  expect((await loadWholeLog()).map(({ exercises }) => exercises[2].exerciseId)).toEqual([
    "cable-pushdown",
    "cable-pushdown",
  ]);
});

test("a failure at any statement leaves nothing behind", async () => {
  await completeOnboarding(ANSWERS);
  const [empty, before] = [disk.database.export(), contents()];
  await freshApp(empty);
  const statements = await countStatements(() => bringIn(onDays(21, 23)));
  await freshApp(empty);
  for (let skipped = 0; skipped < statements; skipped++) {
    failAfter(skipped);
    await expect(bringIn(onDays(21, 23))).rejects.toThrow();
    expect(contents()).toEqual(before);
    expect([useLog.getState().states.size, customNames()]).toEqual([0, []]);
  }
});

test("a long import tells how far it is", async () => {
  const told = [];
  await bringIn(longHevyFile(8000), { onSaved: (workouts) => told.push(workouts) });
  expect(told).toEqual([150, 300, 400]);
  expect(rows("SELECT count(*) FROM set_logs")).toEqual([[8000]]);
});

test("our own export adds nothing here, and the same sets on another phone", async () => {
  await completeOnboarding(ANSWERS);
  await trainNextSession(weightOf(135, "lb"));
  await bringIn(onDays(21));
  await saveCsvExport();
  const exported = phone.saved;
  expect(await bringIn(exported)).toBeNull();

  await freshApp();
  await completeOnboarding(ANSWERS);
  await bringIn(exported);
  await saveCsvExport();
  expect(phone.saved).toBe(exported);
});

test("a file over 50 MB is refused unread", async () => {
  phone.picked = { name: "film.mp4", bytes: 60e6, data: vi.fn() };
  expect(await chooseExport()).toEqual({ fileName: "film.mp4", refusal: expect.stringContaining("50 MB") });
  expect(phone.picked.data).not.toHaveBeenCalled();
});
