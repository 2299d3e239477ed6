import { JOINTS, type Equipment } from "../catalog";
import { DAYS_PER_WEEK, EXPERIENCES, GOALS, GYMS, SESSION_MINUTES, type Profile } from "../profile";

export const SPARSE_GYMS = {
  nothing: [],
  dumbbells: ["dumbbell"],
  bands: ["band"],
  "a kettlebell": ["kettlebell"],
  "dumbbells, a bar and bands": ["dumbbell", "pull_up_bar", "band"],
  "barbell and bench": ["barbell", "bench"],
  "machines and cables": ["machine", "cable"],
} satisfies Record<string, Equipment[]>;

/** A profile, without focus or cardio, and the name of its gym and spared joint. */
export interface Case {
  place: string;
  profile: Profile;
}

const everyTrainee = (place: string, gym: Pick<Profile, "equipment" | "gear" | "spare">): Case[] =>
  GOALS.flatMap((goal) =>
    EXPERIENCES.flatMap((experience) =>
      DAYS_PER_WEEK.flatMap((daysPerWeek) =>
        SESSION_MINUTES.map((sessionMinutes): Case => {
          const plain = { gender: "other", cardioType: "none", unit: "kg" } as const;
          return {
            place,
            profile: { goal, experience, daysPerWeek, sessionMinutes, focusAreas: [], ...plain, ...gym },
          };
        }),
      ),
    ),
  );

const spoken = (word: string) => word.replace("_", " ");

/** Every goal, experience, week and length, on each preset. */
export const PRESET_CASES = GYMS.flatMap((equipment) => everyTrainee(spoken(equipment), { equipment }));

/** The same in each sparse gym, and on each preset with each joint spared. */
export const OTHER_CASES = [
  ...Object.entries(SPARSE_GYMS).flatMap(([place, gear]) =>
    everyTrainee(place, { equipment: "full_gym", gear }),
  ),
  ...GYMS.flatMap((equipment) =>
    JOINTS.flatMap((joint) =>
      everyTrainee(`${spoken(equipment)}, sparing ${spoken(joint)}`, { equipment, spare: [joint] }),
    ),
  ),
];
