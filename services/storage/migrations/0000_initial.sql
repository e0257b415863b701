CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`earned_at` integer NOT NULL,
	`is_celebrated` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `achievements_code_unique` ON `achievements` (`code`);--> statement-breakpoint
CREATE TABLE `cards` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`deck_id` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`search_text` text NOT NULL,
	`ease` real DEFAULT 2.5 NOT NULL,
	`interval_days` integer DEFAULT 0 NOT NULL,
	`reps` integer DEFAULT 0 NOT NULL,
	`lapses` integer DEFAULT 0 NOT NULL,
	`due_at` integer NOT NULL,
	`created_at` integer NOT NULL,
	`stage` text GENERATED ALWAYS AS (case when reps = 0 and lapses = 0 then 'new' when interval_days < 21 then 'learning' else 'learned' end) VIRTUAL NOT NULL,
	FOREIGN KEY (`deck_id`) REFERENCES `decks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cards_id_unique` ON `cards` (`id`);--> statement-breakpoint
CREATE INDEX `cards_by_deck` ON `cards` (`deck_id`,`position`,`search_text`);--> statement-breakpoint
CREATE INDEX `cards_by_due` ON `cards` (`deck_id`,`stage`,`due_at`,`position`,`lapses`,`ease`,`interval_days`);--> statement-breakpoint
CREATE INDEX `cards_by_time` ON `cards` (`due_at`);--> statement-breakpoint
CREATE TABLE `decks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`subject_id` text,
	`created_at` integer NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` text NOT NULL,
	`card_id` text NOT NULL,
	`grade` integer NOT NULL,
	`reviewed_at` integer NOT NULL,
	`new_interval` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `review_logs_id_unique` ON `review_logs` (`id`);--> statement-breakpoint
CREATE INDEX `review_logs_by_time` ON `review_logs` (`reviewed_at`,`grade`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`product_id` text,
	`expires_at` integer,
	`last_checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exams` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`subject_id` text,
	`created_at` integer NOT NULL,
	`exam_date` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `letters` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`written_at` integer NOT NULL,
	`deliver_at` integer NOT NULL,
	`state` text NOT NULL,
	`notification_id` text
);
--> statement-breakpoint
CREATE INDEX `letters_by_delivery` ON `letters` (`deliver_at`,`state`,`written_at`,`id`);--> statement-breakpoint
CREATE TABLE `pending_steps` (
	`name` text PRIMARY KEY NOT NULL,
	`payload` text
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`subject_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`planned_min` integer NOT NULL,
	`actual_min` integer NOT NULL,
	`kind` text DEFAULT 'work' NOT NULL,
	`local_date` text NOT NULL,
	`local_hour` integer NOT NULL,
	`local_minute` integer NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`local_hour`,`subject_id`,`actual_min`);--> statement-breakpoint
CREATE INDEX `sessions_by_subject` ON `sessions` (`subject_id`,`started_at`,`actual_min`);--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subjects_name_key_unique` ON `subjects` (`name_key`);--> statement-breakpoint
CREATE TABLE `timer_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`phase` text NOT NULL,
	`cycle_session_count` integer NOT NULL,
	`completed_phase_count` integer NOT NULL,
	`saved_session_count` integer,
	`subject_id` text,
	`started_at` integer,
	`local_date` text,
	`local_hour` integer,
	`local_minute` integer,
	`planned_min` integer,
	`actual_min` integer,
	`resumed_at` integer,
	`remaining_ms` integer,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `wallpapers` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`created_at` integer NOT NULL
);
