import type { Equipment } from "@workout/engine/catalog";
import type { GymEquipment } from "@workout/engine/gyms";
import type { Obstacle } from "@workout/engine/swaps";
import { EQUIPMENT_LABELS, GYM_LABELS, JOINT_LABELS } from "@/constants/labels";

const MOST_NAMED = 3;

export const equipmentNames = (pieces: readonly Equipment[]): string[] =>
  pieces.map((piece) => EQUIPMENT_LABELS[piece]);

/** "Full gym", "Dumbbell, Band", or "Dumbbell, Barbell and 5 more". */
export function equipmentLabel({ equipment, gear }: GymEquipment): string {
  if (!gear) return GYM_LABELS[equipment];
  const names = equipmentNames(gear);
  if (names.length <= MOST_NAMED) return names.join(", ") || "No equipment";
  return `${names.slice(0, MOST_NAMED - 1).join(", ")} and ${names.length - MOST_NAMED + 1} more`;
}

export function obstacleLabel(obstacle: Obstacle | null): string | undefined {
  if (obstacle?.kind === "equipment") return "Not in this gym";
  if (obstacle?.kind === "joint") return `Loads ${JOINT_LABELS[obstacle.joint].toLowerCase()}`;
  return obstacle ? "Excluded" : undefined;
}
