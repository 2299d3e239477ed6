CREATE TABLE exercise_notes (id text PRIMARY KEY NOT NULL, note text NOT NULL);
INSERT INTO exercise_notes SELECT id, note FROM exercise_states WHERE note <> '';
CREATE TABLE exercise_choices (id text PRIMARY KEY NOT NULL, choices text NOT NULL);
INSERT INTO exercise_choices SELECT id, choices FROM exercise_states WHERE choices <> '{}';

-- The caches start empty, and the app replays the log into them.
DROP TABLE exercise_states;
DROP TABLE exercise_results;
CREATE TABLE exercise_states (id text PRIMARY KEY NOT NULL, state text NOT NULL);
CREATE TABLE exercise_results (
  exercise_id text NOT NULL,
  date text NOT NULL,
  workout_id text NOT NULL,
  estimated_max_kg real,
  records text NOT NULL,
  PRIMARY KEY (exercise_id, date, workout_id)
) WITHOUT ROWID;

CREATE TABLE custom_exercises (
  id text PRIMARY KEY NOT NULL,
  name text NOT NULL,
  muscle text,
  equipment text NOT NULL,
  load_type text NOT NULL,
  timed integer NOT NULL
);

ALTER TABLE workout_records RENAME TO old_workouts;
ALTER TABLE set_logs RENAME TO old_sets;

CREATE TABLE workout_records (
  id text PRIMARY KEY NOT NULL,
  date text NOT NULL,
  start integer NOT NULL,
  "end" integer NOT NULL,
  active_sec integer NOT NULL,
  session_id text,
  kind text,
  title text,
  note text NOT NULL,
  gym_id text,
  body_mass_kg real,
  import_id text,
  import_key text,
  cardio_type text,
  cardio_rounds integer,
  cardio_seconds integer,
  volume_kg real NOT NULL,
  kcal_estimate real NOT NULL,
  health_sync_state text NOT NULL
);
CREATE TABLE workout_exercises (
  id integer PRIMARY KEY NOT NULL,
  workout_id text NOT NULL REFERENCES workout_records (id) ON DELETE CASCADE,
  position integer NOT NULL,
  exercise_id text NOT NULL,
  plan_item_id text,
  note text NOT NULL,
  planned_sets integer,
  rep_low integer,
  rep_high integer,
  deload integer
);
CREATE TABLE set_logs (
  id integer PRIMARY KEY NOT NULL,
  workout_exercise_id integer NOT NULL REFERENCES workout_exercises (id) ON DELETE CASCADE,
  set_no integer NOT NULL,
  kind text NOT NULL,
  reps integer NOT NULL,
  weight_kg real NOT NULL,
  unit text NOT NULL,
  status text NOT NULL,
  effort text,
  logged_at integer
);

-- Version 1 knew one body mass, the latest.
INSERT INTO workout_records
SELECT w.id, w.date, w.start, w."end", w.active_sec, w.session_id, s.kind, NULL, '', NULL,
  (SELECT body_mass_kg FROM profiles), NULL, NULL,
  c.type, c.rounds, c.rounds * (c.work_sec + c.rest_sec) - c.rest_sec,
  w.volume_kg, w.kcal_estimate, w.health_sync_state
FROM old_workouts w
JOIN plan_sessions s ON s.id = w.session_id
LEFT JOIN cardio_blocks c ON c.session_id = w.session_id AND c.completed
ORDER BY w.rowid;

-- An item that was swapped part-way holds two exercises, which share its planned sets.
INSERT INTO workout_exercises (workout_id, position, exercise_id, plan_item_id, note, planned_sets, rep_low, rep_high, deload)
SELECT w.id, row_number() OVER (PARTITION BY w.rowid ORDER BY i.block_no, i.slot, min(l.set_no)) - 1,
  l.exercise_id, i.id, '',
  max(1, CASE WHEN l.exercise_id = i.exercise_id
    THEN i.sets - (
      SELECT count(*) FROM old_sets o WHERE o.plan_item_id = i.id AND o.exercise_id <> i.exercise_id AND o.set_no <= i.sets
    )
    ELSE sum(l.set_no <= i.sets) END),
  i.rep_low, i.rep_high, s.week_no = 4
FROM old_workouts w
JOIN plan_sessions s ON s.id = w.session_id
JOIN plan_items i ON i.session_id = s.id
JOIN old_sets l ON l.plan_item_id = i.id
GROUP BY i.id, l.exercise_id
ORDER BY w.rowid, 2;

INSERT INTO set_logs (workout_exercise_id, set_no, kind, reps, weight_kg, unit, status, logged_at)
SELECT e.id, l.set_no, 'working', l.reps, l.weight_kg, l.unit, l.status, l.logged_at
FROM workout_exercises e
JOIN old_sets l ON l.plan_item_id = e.plan_item_id AND l.exercise_id = e.exercise_id
ORDER BY e.id, l.set_no;

DROP TABLE old_sets;
DROP TABLE old_workouts;

CREATE INDEX workout_records_by_date ON workout_records (date, start);
CREATE INDEX workout_records_unsynced ON workout_records (start) WHERE health_sync_state IN ('pending', 'failed');
CREATE INDEX workout_exercises_by_workout ON workout_exercises (workout_id);
CREATE INDEX workout_exercises_by_exercise ON workout_exercises (exercise_id);
CREATE INDEX set_logs_by_exercise ON set_logs (workout_exercise_id, set_no);
