import type { Db } from "../database";
import initial from "./1/initial.sql";
import adviceSwitches from "./2/adviceSwitches.sql";
import { calendarFacts } from "./2/calendarFacts";
import { structureLineups } from "./2/lineups";
import gyms from "./2/gyms.sql";
import log from "./2/log.sql";
import { gatherOpenWorkout } from "./2/openWorkout";

/** An SQL script, or code for what SQL does badly. Code uses no schema or engine rule, since those move on. */
export type MigrationStep = string | ((db: Db) => Promise<void>);

/** The steps that lead to each version of the stored format, from 1. */
export const MIGRATIONS: MigrationStep[][] = [
  [initial],
  [gatherOpenWorkout, log, calendarFacts, adviceSwitches, structureLineups, gyms],
];
