import { EQUIPMENT, type Equipment } from "../catalog";
import { GYMS, PRESET_GEAR, type Profile } from "../profile";
import type { OwnEquipment } from "../weights";
import type { Parsed } from "../weights/parse";

export const LONGEST_GYM_NAME = 30;

/** What a gym has: a preset or, with `gear`, a list in its place. */
export type GymEquipment = Pick<Profile, "equipment" | "gear">;

export interface Gym extends GymEquipment {
  id: string;
  name: string;
  weights: OwnEquipment;
}

/** Every gym has bodyweight. */
export const CHECKLIST = EQUIPMENT.filter((piece) => piece !== "bodyweight");

/** A list that equals a preset becomes that preset. Any other stands beside the smallest preset that holds it. */
export function equipmentFrom(ticked: readonly Equipment[]): GymEquipment {
  const gear = CHECKLIST.filter((piece) => ticked.includes(piece));
  const holdsAll = (preset: Profile["equipment"]) =>
    gear.every((piece) => PRESET_GEAR[preset].includes(piece));
  const equipment = GYMS.findLast(holdsAll) ?? "full_gym";
  const isPreset = CHECKLIST.every(
    (piece) => gear.includes(piece) === PRESET_GEAR[equipment].includes(piece),
  );
  return { equipment, gear: isPreset ? undefined : gear };
}

export function parseGymName(text: string, others: readonly Pick<Gym, "name">[]): Parsed<string> {
  const name = text.trim().replace(/\s+/g, " ");
  if (name === "") return { ok: false, error: "Give it a name." };
  if (name.length > LONGEST_GYM_NAME)
    return { ok: false, error: `A name has at most ${LONGEST_GYM_NAME} characters.` };
  const twin = others.find((other) => other.name.toLowerCase() === name.toLowerCase());
  return twin
    ? { ok: false, error: `You already have a gym called ${twin.name}.` }
    : { ok: true, value: name };
}
