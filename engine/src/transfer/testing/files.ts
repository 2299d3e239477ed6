// The browser tests use these too, and cannot load the engine's JSON, so nothing is imported here.

export const STRONG_HEADER =
  "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE";
export const HEVY_HEADER =
  "title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe";

export const bytesOf = (text: string) => new TextEncoder().encode(text);

/** One workout for each date. A row is what follows the duration: name, order, weight, reps, distance, seconds, notes. */
export const strongFile = (workouts: Record<string, string[]>, duration = "1h 5m") =>
  [
    STRONG_HEADER,
    ...Object.entries(workouts).flatMap(([date, rows]) =>
      rows.map(
        (row) => `${date},Evening,${duration},${row}${",".repeat(Math.max(0, 9 - row.split(",").length))}`,
      ),
    ),
  ].join("\n");

const LIFTS = [
  "Squat (Barbell)",
  "Bench Press (Barbell)",
  "Bent Over Row (Barbell)",
  "Lat Pulldown (Cable)",
  "Deadlift (Barbell)",
  "Overhead Press (Barbell)",
  "Lateral Raise (Dumbbell)",
  "Leg Extension (Machine)",
  "Bicep Curl (Cable)",
  "Triceps Rope Pushdown",
];
const MANNERS = ["", "", "", "", "Seated ", "Incline ", "Paused ", "Single Arm ", "Tempo ", "Wide Grip "];
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** A Hevy export of workouts of 20 sets, one a day up to the end of 2026, with 70 names and converted pounds. */
export function longHevyFile(sets: number): string {
  const rows = Array.from({ length: sets }, (_, row) => {
    const [workout, entry] = [Math.floor(row / 20), Math.floor(row / 4)];
    const day = new Date(Date.UTC(2026, 11, 31 - workout));
    const date = `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]} ${day.getUTCFullYear()}`;
    const name = `${MANNERS[Math.floor(entry / 10) % 10]}${LIFTS[entry % 10]}`;
    const kg = ((45 + 5 * ((row * 7) % 30)) * 0.45359237).toFixed(2);
    return `"Evening","${date}, 18:00","${date}, 19:05","","${name}",,"",${row % 4},"${row % 4 ? "normal" : "warmup"}",${kg},${5 + (row % 7)},,,`;
  });
  return [HEVY_HEADER, ...rows].join("\n");
}
