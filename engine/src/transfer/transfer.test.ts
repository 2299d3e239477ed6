import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { asExercise, catalog, exerciseById } from "../catalog";
import { localDateOf } from "../dates";
import { newWorkout } from "../log";
import { EFFORTS, SET_KINDS } from "../progression";
import { exactValue, weightOf } from "../weights";
import { additionsOf, exportCsv, matchesOf, readingQuestions } from ".";
import { strongFile } from "./testing/files";
import { historyOf } from "./testing/reading";

let ids = 0;
function add(file, { log = [], choices = [], customs = [], unit = "kg" } = {}) {
  const history = historyOf(file, { unit });
  return additionsOf(history, matchesOf(history, choices, customs), log, "import", () => `id-${++ids}`);
}

const lookup = (customs) => (id) => {
  const custom = customs.find((each) => each.id === id);
  return custom ? asExercise(custom) : exerciseById(id);
};
const csvOf = (log, customs = [], unit = "kg") =>
  exportCsv(log, { unit, exerciseOf: lookup(customs), titleOf: ({ title }) => title ?? "" });

const MONDAY = { "2027-01-04 18:00:41": ["Squat (Barbell),1,100,5", "Zottman Thing (Dumbbell),1,10,12"] };
const WEDNESDAY = { "2027-01-06 18:00:00": ["Squat (Barbell),1,100,5", "Zottman Thing (Dumbbell),1,10,12"] };

afterEach(() => vi.unstubAllEnvs());

describe("importing again", () => {
  const first = add(strongFile(MONDAY));
  const again = (workouts, log = first.workouts) =>
    add(strongFile(workouts), { log, customs: first.customs });

  it("adds only a later export's new workouts, and uses the same custom exercise", () => {
    const later = again({ ...MONDAY, ...WEDNESDAY });
    expect(later.customs).toEqual([]);
    expect(later.workouts).toMatchObject([
      { date: "2027-01-06", exercises: [{}, { exerciseId: first.customs[0].id }] },
    ]);
  });

  it.each([
    ["the same file", "2027-01-04 18:00:41"],
    ["a copy without seconds", "4.1.2027 18:00"],
    ["a copy without times", "2027-01-04"],
    ["an export made in another time zone", "2027-01-05 03:00:41"],
  ])("adds nothing from %s", (_, date) =>
    expect(again({ [date]: Object.values(MONDAY)[0] }).workouts).toEqual([]),
  );

  it("adds nothing after the workout was corrected and moved", () =>
    expect(
      again(MONDAY, [{ ...first.workouts[0], date: "2026-12-01", start: 0, exercises: [] }]).workouts,
    ).toEqual([]));

  it("adds a second workout of that day, and the same workout on the next", () =>
    expect(
      again({
        ...MONDAY,
        "2027-01-04 07:00:00": ["Squat (Barbell),1,60,10"],
        "2027-01-05 18:00:41": Object.values(MONDAY)[0],
      }).workouts,
    ).toHaveLength(2));
});

it.each(["Pacific/Kiritimati", "America/Los_Angeles", "America/Santiago", "UTC"])(
  "keeps dates on their day in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    const times = ["2026-09-06 00:30:00", "2026-10-06 00:00:00", "2026-10-06 23:59:00", "2026-11-01"];
    const { workouts } = add(strongFile(Object.fromEntries(times.map((time) => [time, ["Squat,1,100,5"]]))));
    const days = times.map((time) => time.slice(0, 10));
    expect(workouts.map(({ date }) => date)).toEqual(days);
    expect(workouts.map(({ start }) => localDateOf(start))).toEqual(days);
  },
);

describe("the trainee's choices", () => {
  const idsWith = (choices) =>
    add(strongFile(MONDAY), { choices }).workouts[0].exercises.map(({ exerciseId }) => exerciseId);

  it("replace a match, or make it custom", () =>
    expect(
      idsWith([
        { key: "squat barbell", exerciseId: null },
        { key: "zottman thing dumbbell", exerciseId: "hammer-curl" },
      ]),
    ).toEqual([expect.stringMatching(/^custom:/), "hammer-curl"]));

  it.each(["custom:deleted", "plank"])("pass over %s, which cannot hold those sets", (exerciseId) =>
    expect(idsWith([{ key: "squat barbell", exerciseId }])[0]).toBe("barbell-back-squat"),
  );
});

it.each([
  [
    "Katana Triceps Thing (Cable),1,10,12",
    { muscle: "triceps", equipment: "cable", loadType: "external", timed: false },
  ],
  ["Muscle Up Thing (Assisted),1,20,5", { loadType: "assisted" }],
  [
    "Couch Stretch,1,0,0,0,60",
    { muscle: null, equipment: "bodyweight", loadType: "bodyweight", timed: true },
  ],
])("describes %j as a custom exercise", (row, custom) =>
  expect(add(strongFile({ "2027-01-04": [row] })).customs).toMatchObject([custom]),
);

describe("weights that were logged another way", () => {
  const file = (dumbbells, pullUp) =>
    strongFile({
      "2027-01-04": [
        "Bench Press (Barbell),1,80,8",
        `Incline Bench Press (Dumbbell),1,${dumbbells},8`,
        `Pull Up,1,${pullUp},8`,
        `Pull Up,2,${pullUp + 10.4},5`,
      ],
    });
  function questionsOf(text) {
    const history = historyOf(text);
    const matches = matchesOf(history, [], []);
    return readingQuestions(history, (key) => matches.get(key).exerciseId);
  }

  it("are not asked about when they look right", () => expect(questionsOf(file(28, 0))).toEqual([]));

  it("are told apart by exercise, since some lifters add up only the heavy ones", () => {
    const [{ concerned, suspects }] = questionsOf(
      strongFile({ "2027-01-04": ["Romanian Deadlift (Dumbbell),1,80,8", "Hammer Curl (Dumbbell),1,16,10"] }),
    );
    expect(concerned).toHaveLength(2);
    expect(suspects).toMatchObject([{ exerciseId: "dumbbell-romanian-deadlift" }]);
  });

  it("become one dumbbell and the added load", () => {
    const choices = questionsOf(file(55, 74)).flatMap(({ concerned, reading }) =>
      concerned.map(({ key }) => ({ key, reading })),
    );
    const { exercises } = add(file(55, 74), { choices }).workouts[0];
    expect(exercises.flatMap(({ sets }) => sets.map(({ weightKg }) => weightKg))).toEqual([80, 27.5, 0, 10]);
  });
});

describe("the export", () => {
  const customs = ["=1+1", "Squat", "Chest Dip", 'Жим "стоя", 2', "Running"].map((name, at) => ({
    id: `custom:${at}`,
    name,
    muscle: null,
    equipment: "cable",
    loadType: "external",
    timed: at === 4,
  }));
  const set = (changes = {}) => ({
    kind: "working",
    reps: 5,
    ...weightOf(60, "kg"),
    status: "done",
    effort: null,
    loggedAt: null,
    ...changes,
  });
  const entry = (exerciseId, sets, note = "") => ({
    exerciseId,
    planItemId: null,
    prescription: null,
    note,
    sets,
  });
  const workoutOn = (day, changes) => {
    const start = new Date(2027, 0, day, 18, 7, 9).getTime();
    return newWorkout({ id: `w${day}`, date: localDateOf(start), start, end: start + 3900_000, ...changes });
  };
  const factsOf = (log, known) =>
    log.map(({ date, start, end, title, note, exercises }) => ({
      date,
      start,
      end,
      title,
      note,
      exercises: exercises.map(({ exerciseId, note, sets }) => ({
        exercise: exerciseId.startsWith("custom:") ? `custom ${lookup(known)(exerciseId).name}` : exerciseId,
        note,
        sets: sets.map(({ kind, reps, weightKg, unit, effort }) => [
          kind,
          reps,
          exactValue(weightKg, unit),
          weightKg && unit,
          effort,
        ]),
      })),
    }));
  function expectRoundTrip(log, unit) {
    const csv = csvOf(log, customs, unit);
    const fresh = add(csv);
    expect(factsOf(fresh.workouts, fresh.customs)).toEqual(factsOf(log, customs));
    expect(add(csv, { log, customs })).toEqual({ workouts: [], customs: [] });
  }

  it("is in Strong's layout, with Strong's names, and without skipped sets", () => {
    const sets = [set({ kind: "warm_up" }), set({ status: "skipped" }), set(weightOf(135, "lb"))];
    expect(csvOf([workoutOn(4, { title: "Legs", exercises: [entry("barbell-back-squat", sets)] })])).toBe(
      "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE,Weight Unit\n" +
        "2027-01-04 18:07:09,Legs,1h 5m,Squat (Barbell),W,60,5,0,0,,,,kg\n" +
        "2027-01-04 18:07:09,Legs,1h 5m,Squat (Barbell),1,61.23497,5,0,0,,,,kg\n",
    );
  });

  it("keeps text that starts like a formula as text", () => {
    const log = [
      workoutOn(4, {
        title: "@home",
        note: "-2 kg\nsince June",
        exercises: [entry("custom:0", [set()], "=SUM(A1)")],
      }),
    ];
    expect(csvOf(log, customs)).toContain(
      `"'@home",1h 5m,"'=1+1",1,60,5,0,0,"'=SUM(A1)","'-2 kg\nsince June"`,
    );
  });

  it("brings every catalog exercise back as itself, loaded or not", () => {
    for (const kg of [0, 20])
      expectRoundTrip(
        [workoutOn(4, { exercises: catalog.map(({ id }) => entry(id, [set(weightOf(kg, "kg"))])) })],
        "kg",
      );
  });

  it("gives the same history when imported, and nothing new where it came from", () => {
    const text = fc.oneof(
      fc.constantFrom("", "=A1", "'=A1", "+5 kg", 'a "b", c\nd', "é😀"),
      fc.string().map((typed) => typed.replaceAll("\\", "").trim()),
    );
    const weight = fc
      .tuple(fc.nat(3200), fc.constantFrom("kg", "lb"))
      .map(([eighths, unit]) => weightOf(eighths / 8, unit));
    const anySet = fc
      .tuple(
        fc.record({
          kind: fc.constantFrom(...SET_KINDS),
          reps: fc.integer({ min: 1, max: 100 }),
          effort: fc.constantFrom(null, ...EFFORTS),
        }),
        weight,
      )
      .map(([facts, load]) => set({ ...facts, ...load }));
    const exerciseId = fc.constantFrom(
      "dip",
      "plank",
      "barbell-back-squat",
      "hammer-curl",
      ...customs.map(({ id }) => id),
    );
    const anyEntry = fc
      .tuple(exerciseId, fc.array(anySet, { minLength: 1, maxLength: 4 }), text)
      .map((parts) => entry(...parts));
    const exercises = fc
      .array(anyEntry, { minLength: 1, maxLength: 5 })
      .filter((all) => all.every((each, at) => each.exerciseId !== all[at - 1]?.exerciseId));
    const anyWorkout = fc.record({ title: text.map((title) => title || null), note: text, exercises });
    fc.assert(
      fc.property(
        fc.array(anyWorkout, { minLength: 1, maxLength: 3 }),
        fc.constantFrom("kg", "lb"),
        (workouts, unit) =>
          expectRoundTrip(
            workouts.map((workout, at) => workoutOn(at + 1, workout)),
            unit,
          ),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
