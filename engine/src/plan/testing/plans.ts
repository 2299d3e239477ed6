import { finishSession, itemsOf, nextSession, startProgramme, startSession } from "..";

export const MONDAY = "2027-01-04";

export const PROFILE = {
  gender: "female",
  goal: "build_muscle",
  experience: "intermediate",
  daysPerWeek: 3,
  sessionMinutes: 60,
  equipment: "full_gym",
  focusAreas: [],
  cardioType: "none",
  unit: "kg",
};

let ids = 0;

export const on = (today, changes = {}) => ({
  profile: { ...PROFILE, ...changes },
  today,
  newId: () => `id-${++ids}`,
});

export const planFor = (changes = {}, today = MONDAY) => startProgramme(on(today, changes));

export const contextOf = (programme, today = nextSession(programme).date) =>
  on(today, programme.memory.builtFor);

/** Finishes the session in progress on the day it was started. */
export function finish(programme, context, changes = {}) {
  const { id, date } = nextSession(programme);
  return finishSession(programme, { sessionId: id, date, cardioCompleted: false, ...changes }, context);
}

/** Trains the next session, on its own date unless another is given. */
export function train(programme, today?) {
  const context = contextOf(programme, today);
  return finish(startSession(programme, context), context);
}

export function trainSessions(programme, count) {
  return count === 0 ? programme : trainSessions(train(programme).programme, count - 1);
}

export const nextCycle = (programme) =>
  trainSessions(programme, programme.cycle.sessions.filter(({ status }) => status === "planned").length);

export const datesOf = ({ cycle }, count = Infinity) =>
  cycle.sessions.slice(0, count).map(({ date }) => date);

export const idsIn = (session) => itemsOf(session).map(({ exerciseId }) => exerciseId);

export const plannedIds = ({ cycle }) =>
  cycle.sessions.filter(({ status }) => status === "planned").flatMap(idsIn);

export const itemOf = (programme, exerciseId) =>
  itemsOf(nextSession(programme)).find((item) => item.exerciseId === exerciseId);
