import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { forecast, itemsOf, regenerate, replan } from "../plan";
import { MONDAY, on, planFor, PROFILE } from "../plan/testing/plans";
import { CARDIO_TYPES, SESSION_MINUTES } from "../profile";
import { OTHER_CASES, PRESET_CASES, sweepCase } from ".";
import { auditCycle } from "./rules";
import { auditGoals, auditRegeneration, auditRepeat } from "./variety";

const plansFor = (changes, count) => forecast(planFor(changes), count, on(MONDAY, changes));
const cyclesFor = (changes, count) => plansFor(changes, count).map(({ cycle }) => cycle);

/** The last of `count` cycles, ready for the audit. */
function subjectFor(changes, count = 1) {
  const plans = plansFor(changes, count);
  const cycles = plans.map(({ cycle }) => cycle);
  const plain = changes.focusAreas ? cyclesFor({ ...changes, focusAreas: [] }, count) : cycles;
  const pair = (back) => ({ cycle: cycles.at(back), unfocused: plain.at(back) });
  return {
    profile: { ...PROFILE, ...changes },
    plan: plans.at(-1),
    earned: [],
    ...pair(-1),
    previous: count > 1 ? pair(-2) : null,
  };
}

const first = ({ cycle }) => cycle.sessions[0];
const items = ({ cycle }) => cycle.sessions.flatMap((session) => itemsOf(session));
const setItem = (at, change) => (subject) => Object.assign(itemsOf(first(subject))[at], change);
const setAll = (change) => (subject) => items(subject).forEach((item) => Object.assign(item, change));
const replace = (pattern, exerciseId) => (subject) =>
  items(subject).forEach((item) => pattern.test(item.exerciseId) && (item.exerciseId = exerciseId));
const copyWeek =
  (from, to) =>
  ({ cycle: { sessions } }) =>
    [0, 1, 2].forEach((day) => (sessions[3 * (to - 1) + day].blocks = sessions[3 * (from - 1) + day].blocks));
const repeatTurn = (from, to) => (subject) => {
  const turns = subject.plan.memory.focusMoves.glutes;
  turns[to - 1] = turns[from - 1];
  copyWeek(from, to)(subject);
};
const GLUTES = { focusAreas: ["glutes"] };

// prettier-ignore
const PLANTED = [
  ["specification", "is split",             {}, (s) => (first(s).kind = "upper")],
  ["specification", "the phase is",         {}, (s) => (s.cycle.index = 2)],
  ["specification", "not four full weeks",  {}, (s) => s.cycle.sessions.pop()],
  ["specification", "8–15 reps",            {}, setItem(0, { repHigh: 15 })],
  ["specification", "too difficult",        {}, setItem(0, { exerciseId: "pistol-squat" })],
  ["specification", "more than the gym",    { equipment: "free_weights" }, setItem(0, { exerciseId: "leg-press" })],
  ["specification", "not a deload",         {}, copyWeek(3, 4)],
  ["specification", "has cardio",           { cardioType: "run" }, (s) => (first(s).cardio = null)],
  ["specification", "has intervals",        { cardioType: "run" }, (s) => (first(s).cardio.rounds = 5)],
  ["specification", "no harder",            { cardioType: "run" }, (s) => (first(s).cardio.rounds = 10)],
  ["specification", "sets with focus",      GLUTES, (s) => (itemsOf(first(s))[0].sets -= 1)],
  ["specification", "adds 0 isolation",     GLUTES, (s) => (s.cycle.sessions = s.unfocused.sessions)],
  ["specification", "week 2 repeats",       GLUTES, repeatTurn(1, 2)],
  ["specification", "rotates through only", GLUTES, (s) => [repeatTurn(1, 3)(s), repeatTurn(2, 4)(s)]],
  ["specification", "lost a block",         GLUTES, (s) => first(s).blocks.pop()],
  ["specification", "within the cycle",     {}, setItem(0, { exerciseId: "hack-squat" })],
  ["pairs",         "has 2 blocks",         {}, (s) => first(s).blocks.splice(2)],
  ["pairs",         "incomplete pair",      {}, (s) => first(s).blocks[0].items.pop()],
  ["pairs",         "an exercise twice",    {}, setItem(4, { exerciseId: "barbell-bench-press" })],
  ["pairs",         "not antagonists",      {}, setItem(3, { exerciseId: "hammer-curl" })],
  ["pairs",         "not antagonists",      {}, setItem(1, { exerciseId: "barbell-hip-thrust" })],
  ["pairs",         "rests 90/90",          {}, setItem(0, { restSec: 90 })],
  ["pairs",         "rests 30/45",          {}, setItem(1, { restSec: 45 })],
  ["pairs",         "two barbells",         {}, setItem(1, { exerciseId: "barbell-romanian-deadlift" })],
  ["order",         "opens with",           {}, setItem(0, { exerciseId: "leg-extension" })],
  ["order",         "a push day, opens",    { daysPerWeek: 6 }, setItem(0, { exerciseId: "barbell-row" })],
  ["order",         "after an isolation",   {}, setItem(2, { exerciseId: "pec-deck" })],
  ["sets",          "has 5 sets",           {}, setItem(0, { sets: 5 })],
  ["sets",          "has 1 sets",           {}, setItem(0, { sets: 1 })],
  ["sets",          "has 4 sets",           { experience: "beginner" }, setItem(0, { sets: 4 })],
  ["time",          "of the chosen length", { sessionMinutes: 30 }, setAll({ sets: 4 })],
  ["time",          "of the chosen length", { sessionMinutes: 75 }, (s) => first(s).blocks.splice(2)],
  ["time",          "minutes and takes",    {}, (s) => first(s).blocks.slice(3).forEach(({ items }) => items.pop())],
  ["floors",        "chest gets",           {}, replace(/bench-press/, "cable-pushdown")],
  ["floors",        "side_delts leads",     { daysPerWeek: 4 }, replace(/lateral-raise/, "pec-deck")],
  ["ceilings",      "leads over 20",        { daysPerWeek: 6 }, replace(/press/, "pec-deck")],
  ["ceilings",      "in a session",         {}, replace(/./, "pec-deck")],
  ["ceilings",      "a beginner does",      { daysPerWeek: 6, experience: "beginner" }, setAll({ sets: 4 })],
  ["coverage",      "chest is worked on 1", { daysPerWeek: 2 }, replace(/incline.*press/, "arnold-press")],
  ["coverage",      "no hinge",             {}, replace(/deadlift|thrust/, "lying-leg-curl")],
  ["coverage",      "no vertical pull",     {}, replace(/pulldown|pull-up|chin-up/, "machine-row")],
  ["balance",       "pulling sets",         {}, replace(/row/, "pec-deck")],
  ["balance",       "pulling sets",         {}, replace(/press/, "machine-row")],
  ["recovery",      "consecutive days",     {}, (s) => (s.cycle.sessions[1].date = "2027-01-05")],
  ["recovery",      "one barbell row",      {}, (s) => [3, 5].forEach((at) => setItem(at, { exerciseId: "barbell-row" })(s))],
  ["recovery",      "two unsupported",      {}, (s) => [1, 3].forEach((at) => setItem(at, { exerciseId: "barbell-deadlift" })(s))],
  ["continuity",    "is dropped",           {}, replace(/^barbell-bench-press/, "machine-chest-press"), 2],
  ["continuity",    "no main lift stays",   {}, replace(/./, "pec-deck"), 2],
  ["continuity",    "accessories change",   {}, (s) => (s.cycle.sessions = s.previous.cycle.sessions), 2],
  ["continuity",    "rare variant",         {}, replace(/pushdown|skull/, "tate-press"), 3],
  ["coaching",      "near-twins",           {}, setItem(4, { exerciseId: "dumbbell-bench-press" })],
  ["phase",         "for 4–6 reps",         {}, setItem(2, { exerciseId: "push-up" }), 2],
  ["phase",         "a small lift",         {}, setItem(3, { exerciseId: "face-pull" }), 2],
  ["phase",         "is a hold",            {}, setItem(9, { exerciseId: "plank" }), 2],
  ["phase",         "sets of 20",           {}, setItem(0, { exerciseId: "barbell-front-squat" }), 3],
  ["specification", "a spared joint",       { spare: ["knees"] }, setItem(0, { exerciseId: "walking-lunge" })],
  ["specification", "more than the gym",    { gear: ["machine", "cable"] }, setItem(0, { exerciseId: "goblet-squat" })],
  ["specification", "has no place",         {}, (s) => s.plan.memory.progressions.push({ to: "pistol-squat", fromCycle: 1 })],
  ["specification", "does not start above", { cardioType: "run" }, (s) => (first(s).cardio = first(s.previous).cardio), 2],
  ["pairs",         "for a beginner",       { experience: "beginner" }, (s) => ["barbell-back-squat", "dumbbell-romanian-deadlift"].forEach((exerciseId, at) => setItem(at, { exerciseId })(s))],
  ["time",          "of the chosen length", { ...GLUTES, sessionMinutes: 45 }, setAll({ sets: 5 })],
  ["coverage",      "no single-leg work",   { goal: "general_fitness" }, replace(/split-squat|lunge|step-up|single-leg/, "leg-press")],
];

describe("a planted fault", () => {
  it.each(PLANTED)("breaks %s: %s", (rule, detail, changes, plant, cycles?) => {
    expect(auditCycle(subjectFor(changes, cycles))).toEqual([]);
    const subject = subjectFor(changes, cycles);
    plant(subject);
    expect(auditCycle(subject)).toContainEqual(
      expect.objectContaining({ rule, detail: expect.stringContaining(detail) }),
    );
  });

  it("breaks variety", () => {
    const [muscle, strength] = [planFor().cycle, planFor({ goal: "strength" }).cycle];
    expect(auditRepeat(muscle, strength)).toHaveLength(1);
    expect(auditRegeneration(muscle, muscle)).toHaveLength(1);
    expect(auditGoals([muscle, muscle, strength, strength])).toHaveLength(1);
  });
});

describe("generated plans", () => {
  it("pass in a sample of the presets, gyms and joints", () => {
    expect([PRESET_CASES.length, OTHER_CASES.length]).toEqual([480, 17 * 240]);
    const sample = [...PRESET_CASES, ...OTHER_CASES].filter((_, at) => at % 233 === 0);
    const depth = { regenerations: 1, singleAreas: 1, areaPairs: 1, everyRunWithCardioToo: false };
    const findings = sample.flatMap((some, seed) => sweepCase(some, seed, depth).findings);
    expect(findings.filter(({ limit }) => !limit).map(({ place, detail }) => `${place}: ${detail}`)).toEqual(
      [],
    );
  });

  it("pass after edits and regenerations, in any cycle of a year", () => {
    const edit = fc.record({
      sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
      cardioType: fc.constantFrom("none", CARDIO_TYPES[1]),
    });
    const steps = fc.array(fc.option(edit), { maxLength: 4 });
    const edited = fc.property(
      fc.constantFrom(...PRESET_CASES.map(({ profile }) => profile)),
      fc.integer({ min: 1, max: 13 }),
      steps,
      (profile, index, edits) => {
        let programme = forecast(planFor(profile), index, on(MONDAY, profile)).at(-1);
        const today = programme.cycle.startDate;
        for (const change of edits) {
          profile = { ...profile, ...change };
          programme = (change ? replan : regenerate)(programme, on(today, profile));
        }
        const { cycle } = programme;
        expect(
          auditCycle({ profile, plan: programme, cycle, unfocused: cycle, previous: null, earned: [] }),
        ).toEqual([]);
      },
    );
    fc.assert(edited, { seed: 3, numRuns: 300 });
  });
});
