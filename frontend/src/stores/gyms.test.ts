import { catalog, exerciseById } from "@workout/engine/catalog";
import { equipmentFrom } from "@workout/engine/gyms";
import { itemsOf } from "@workout/engine/plan";
import { fitsGear, suits } from "@workout/engine/profile";
import { weightOf } from "@workout/engine/weights";
import { workoutItems } from "@workout/engine/workout";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { ANSWERS, freshApp, subscribe } from "@/testing/app";
import { rows } from "@/testing/sqlite";
import { dueSession, logSet } from "@/testing/training";
import { adviceOn } from "./advice";
import { finishWorkout } from "./finishWorkout";
import { addGym, editWeights, endVisit, equipGym, makeUsualGym, removeGym, visitGym } from "./gymEdits";
import { sessionIn, useGyms, venueOn } from "./gyms";
import { hydrateStores } from "./hydrate";
import { loadForm } from "./pastWorkouts";
import { changePlan, currentProgramme } from "./plan";
import { currentProfile } from "./profile";
import { completeOnboarding, editProfile } from "./profileEdits";
import { swapPlanItem } from "./swaps";
import { changeWorkout, discardWorkout, startWorkout, startWorkoutOffPlan, useWorkout } from "./workout";

const MONDAY = "2027-01-04";
const HOTEL = ["dumbbell", "bench"];

const gymNamed = (wanted) => useGyms.getState().gyms.find(({ name }) => name === wanted);
const addHotel = (visit?) => addGym({ name: "Hotel", ...equipmentFrom(HOTEL) }, visit);
const idsOf = (items) => items.map(({ exerciseId }) => exerciseId);
const inHand = () => workoutItems(useWorkout.getState().open);
const plannedIds = () => currentProgramme().cycle.sessions.map((session) => idsOf(itemsOf(session)));
const shownOn = (date) => itemsOf(sessionIn(venueOn(date), dueSession(), currentProgramme()));

async function train(reps = 10) {
  vi.setSystemTime(`${dueSession().date}T09:00:00`);
  await startWorkout();
  const items = inHand();
  for (const { id, sets } of items)
    for (let setNo = 1; setNo <= sets; setNo++) await logSet(id, setNo, { reps, ...weightOf(20, "kg") });
  await finishWorkout();
  return idsOf(items);
}

beforeEach(async () => {
  vi.setSystemTime(`${MONDAY}T09:00:00`);
  await freshApp();
  await subscribe();
  await completeOnboarding({ ...ANSWERS, sessionMinutes: 60 });
});
afterEach(() => vi.useRealTimers());

describe("somewhere else", () => {
  test("a rack that stops short of the working weight does not lower it at home", async () => {
    const press = { exerciseId: "dumbbell-bench-press", repLow: 8, repHigh: 12 };
    async function pressOnce(kg, reps) {
      vi.setSystemTime(`${dueSession().date}T09:00:00`);
      await startWorkout();
      const [{ id }] = inHand();
      await changeWorkout({ type: "swapped", itemId: id, exerciseId: press.exerciseId });
      await logSet(id, 1, { reps, ...weightOf(kg, "kg") });
      await finishWorkout();
    }
    await pressOnce(32, 10);
    await addHotel("week");
    await editWeights(gymNamed("Hotel").id, (own) => ({ ...own, dumbbells: [10, 20] }));
    await pressOnce(20, 20);
    await endVisit();
    expect(adviceOn(press, "2027-01-08").load).toEqual(weightOf(32, "kg"));
  });

  test("a week in a hotel replaces only what does not fit, and leaves the plan exactly as it was", async () => {
    const before = plannedIds();
    const { calendar: _calendar, ...memory } = currentProgramme().memory;
    await addHotel("week");
    for (const planned of before.slice(0, 3)) {
      const trained = await train();
      expect(trained.every((id) => fitsGear(exerciseById(id), HOTEL))).toBe(true);
      expect(trained).toEqual(
        expect.arrayContaining(planned.filter((id) => fitsGear(exerciseById(id), HOTEL))),
      );
      expect(trained).toHaveLength(planned.length);
      await hydrateStores();
    }
    expect(await train()).toEqual(before[3]);
    expect(plannedIds()).toEqual(before);
    expect(currentProgramme().memory).toMatchObject(memory);
    const [hotel, usual] = [gymNamed("Hotel").id, currentProfile().gymId];
    expect(rows("SELECT gym_id FROM workout_records ORDER BY date").flat()).toEqual([
      hotel,
      hotel,
      hotel,
      usual,
    ]);
  });

  test("doing well on a stand-in books no harder step", async () => {
    await addGym({ name: "Park", ...equipmentFrom([]) }, "today");
    const planned = plannedIds().flat();
    await train(30);
    expect(currentProgramme().memory.progressions.filter(({ from }) => !planned.includes(from))).toEqual([]);
  });

  test("it lapses with its day, can be ended, and ends with its gym", async () => {
    await addHotel("today");
    expect([venueOn(MONDAY).gym.name, venueOn("2027-01-05").gym.name]).toEqual(["Hotel", "My gym"]);
    await endVisit();
    expect(shownOn(MONDAY)).toEqual(itemsOf(dueSession()));
    await visitGym(gymNamed("Hotel").id, "week");
    expect([venueOn("2027-01-10").isUsual, venueOn("2027-01-11").isUsual]).toEqual([false, true]);
    await removeGym(gymNamed("Hotel").id);
    expect(venueOn(MONDAY).isUsual).toBe(true);
  });

  test("loads come from that gym's weights", async () => {
    await addHotel("week");
    await editWeights(gymNamed("Hotel").id, (own) => ({ ...own, dumbbells: [10, 20, 25] }));
    await startWorkout();
    const press = inHand().find(({ exerciseId }) => exerciseId === "dumbbell-bench-press");
    for (let setNo = 1; setNo <= press.sets; setNo++)
      await logSet(press.id, setNo, { reps: 12, ...weightOf(20, "kg") });
    await finishWorkout();
    expect(adviceOn(press, "2027-01-06").load.weightKg).toBe(25);
    expect(adviceOn(press, "2027-01-11").load.weightKg).toBeLessThan(25);
  });

  test("a swap there lasts for the visit, through a discard, and never reaches the plan", async () => {
    await addHotel("week");
    const before = plannedIds();
    const [{ id: itemId }] = shownOn(MONDAY);
    const swap = (exerciseId) => swapPlanItem({ itemId, exerciseId, scope: "session" });
    await expect(swap("leg-press")).rejects.toThrow("equipment");
    await swap("bodyweight-squat");
    await startWorkout();
    expect(inHand()[0].exerciseId).toBe("bodyweight-squat");
    await swap("dumbbell-lunge");
    await discardWorkout();
    expect(shownOn(MONDAY)[0].exerciseId).toBe("dumbbell-lunge");
    expect(plannedIds()).toEqual(before);
  });

  test("a workout outside the plan, and one added afterwards, are recorded there", async () => {
    await addHotel("week");
    await startWorkoutOffPlan();
    expect(useWorkout.getState().open.gymId).toBe(gymNamed("Hotel").id);
    const { form } = await loadForm({ sessionId: dueSession().id });
    expect(idsOf(form.exercises)).toEqual(idsOf(shownOn(MONDAY)));
    expect(JSON.stringify(form)).toContain(gymNamed("Hotel").id);
  });
});

describe("the usual gym", () => {
  test("another keeps every exercise that still fits, and the first keeps its own equipment", async () => {
    const before = plannedIds()[0];
    await addHotel();
    await makeUsualGym(gymNamed("Hotel").id);
    await hydrateStores();
    expect(currentProfile()).toMatchObject({ equipment: "free_weights", gear: HOTEL });
    expect(
      plannedIds()
        .flat()
        .every((id) => fitsGear(exerciseById(id), HOTEL)),
    ).toBe(true);
    expect(plannedIds()[0]).toEqual(
      expect.arrayContaining(before.filter((id) => fitsGear(exerciseById(id), HOTEL))),
    );
    expect(gymNamed("My gym")).toMatchObject({ equipment: "full_gym", gear: undefined });
    await expect(removeGym(gymNamed("Hotel").id)).rejects.toThrow("usual");
  });

  test("its list and the profile's preset are one thing", async () => {
    await equipGym(currentProfile().gymId, equipmentFrom(["band"]));
    expect([currentProfile().gear, gymNamed("My gym").gear]).toEqual([["band"], ["band"]]);
    await editProfile({ equipment: "free_weights" });
    await hydrateStores();
    for (const stored of [currentProfile(), gymNamed("My gym")])
      expect(stored).toMatchObject({ equipment: "free_weights", gear: undefined });
  });

  test("equipping another gym leaves the plan alone", async () => {
    await addHotel();
    const before = currentProgramme();
    await equipGym(gymNamed("Hotel").id, equipmentFrom([]));
    expect(currentProgramme()).toBe(before);
  });
});

test("a gym that the exclusions leave too bare is refused, and nothing is stored", async () => {
  const excluded = catalog.filter((exercise) => fitsGear(exercise, [])).map(({ id }) => id);
  await changePlan((plan) => ({ ...plan, memory: { ...plan.memory, excluded } }));
  await expect(equipGym(currentProfile().gymId, equipmentFrom([]))).rejects.toThrow("allow some excluded");
  await hydrateStores();
  expect([currentProfile().gear, gymNamed("My gym").gear]).toEqual([undefined, undefined]);
});

test("going easy on joints is stored, and takes their moves out of the plan", async () => {
  const spare = ["knees", "shoulders"];
  const allSuit = () =>
    plannedIds()
      .flat()
      .every((id) => suits(exerciseById(id), { equipment: "full_gym", spare }));
  expect(allSuit()).toBe(false);
  await editProfile({ spare });
  await hydrateStores();
  expect([currentProfile().spare, allSuit()]).toEqual([spare, true]);
});
