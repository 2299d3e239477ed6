CREATE TABLE `entitlements` (
	`id` text PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`product_id` text,
	`expires_at` text,
	`checked_at` integer NOT NULL,
	`seen_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cardio_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`type` text NOT NULL,
	`rounds` integer NOT NULL,
	`work_sec` integer NOT NULL,
	`rest_sec` integer NOT NULL,
	`completed` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `plan_sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cardio_blocks_sessionId_unique` ON `cardio_blocks` (`session_id`);--> statement-breakpoint
CREATE TABLE `cycles` (
	`id` text PRIMARY KEY NOT NULL,
	`index` integer NOT NULL,
	`phase` text NOT NULL,
	`start_date` text NOT NULL,
	`weeks` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cycles_index_unique` ON `cycles` (`index`);--> statement-breakpoint
CREATE TABLE `plan_items` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`block_no` integer NOT NULL,
	`slot` text NOT NULL,
	`exercise_id` text NOT NULL,
	`sets` integer NOT NULL,
	`rep_low` integer NOT NULL,
	`rep_high` integer NOT NULL,
	`rest_sec` integer NOT NULL,
	`suggested_weight` real,
	`swapped_from` text,
	`swap_scope` text,
	FOREIGN KEY (`session_id`) REFERENCES `plan_sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `plan_items_by_session` ON `plan_items` (`session_id`);--> statement-breakpoint
CREATE TABLE `plan_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`cycle_id` text NOT NULL,
	`position` integer NOT NULL,
	`week_no` integer NOT NULL,
	`day_no` integer NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`focus_week_refresh` integer NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`cycle_id`) REFERENCES `cycles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `plan_sessions_by_cycle` ON `plan_sessions` (`cycle_id`);--> statement-breakpoint
CREATE TABLE `programmes` (
	`id` integer PRIMARY KEY NOT NULL,
	`cycle_id` text NOT NULL,
	`memory` text NOT NULL,
	FOREIGN KEY (`cycle_id`) REFERENCES `cycles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`gender` text NOT NULL,
	`goal` text NOT NULL,
	`experience` text NOT NULL,
	`days_per_week` integer NOT NULL,
	`session_minutes` integer NOT NULL,
	`equipment` text NOT NULL,
	`focus_areas` text NOT NULL,
	`cardio_type` text NOT NULL,
	`unit` text NOT NULL,
	`health_sync` integer NOT NULL,
	`body_mass_kg` real,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercise_results` (
	`workout_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`position` integer NOT NULL,
	`date` text NOT NULL,
	`performance` text NOT NULL,
	`volume_kg` real NOT NULL,
	`estimated_max_kg` real,
	`records` text NOT NULL,
	PRIMARY KEY(`workout_id`, `exercise_id`),
	FOREIGN KEY (`workout_id`) REFERENCES `workout_records`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `exercise_results_by_exercise` ON `exercise_results` (`exercise_id`,`date`,`estimated_max_kg`);--> statement-breakpoint
CREATE TABLE `exercise_states` (
	`id` text PRIMARY KEY NOT NULL,
	`track` text NOT NULL,
	`choices` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `open_workouts` (
	`session_id` text PRIMARY KEY NOT NULL,
	`start` integer NOT NULL,
	`premium` integer NOT NULL,
	`item_id` text,
	`rest` text,
	`extra_sets` text NOT NULL,
	`intervals` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `plan_sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `set_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_item_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`set_no` integer NOT NULL,
	`reps` integer NOT NULL,
	`weight_kg` real NOT NULL,
	`unit` text NOT NULL,
	`status` text NOT NULL,
	`logged_at` integer NOT NULL,
	FOREIGN KEY (`plan_item_id`) REFERENCES `plan_items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `set_logs_by_item` ON `set_logs` (`plan_item_id`,`set_no`);--> statement-breakpoint
CREATE TABLE `workout_records` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`date` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`active_sec` integer NOT NULL,
	`volume_kg` real NOT NULL,
	`kcal_estimate` real NOT NULL,
	`health_sync_state` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `plan_sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `workout_records_sessionId_unique` ON `workout_records` (`session_id`);--> statement-breakpoint
CREATE INDEX `workout_records_by_date` ON `workout_records` (`date`);