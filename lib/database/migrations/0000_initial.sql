CREATE TABLE `calculations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`job_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`units_at_save` text NOT NULL,
	`created_at` text NOT NULL,
	`inputs` text NOT NULL,
	`results` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calculations_by_job` ON `calculations` (`job_id`,`created_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`search_text`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`job_id` text,
	`reason` text NOT NULL,
	`losing_values` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conflicts_by_job` ON `conflicts` (`job_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`client_id` text,
	`name` text NOT NULL,
	`site_address` text,
	`status` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobs_by_update` ON `jobs` (`updated_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `jobs_by_status` ON `jobs` (`status`,`updated_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `jobs_current` ON `jobs` (`updated_at`,`id`) WHERE deleted_at is null and status <> 'archived';--> statement-breakpoint
CREATE INDEX `jobs_by_client` ON `jobs` (`client_id`,`updated_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mutation_id` text NOT NULL,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`op` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`failed_at` text,
	`base_values` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_mutation_id_unique` ON `outbox` (`mutation_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_row` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`last_head_version` integer DEFAULT 0 NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`job_id` text NOT NULL,
	`date` text NOT NULL,
	`start_at` text,
	`end_at` text,
	`minutes` integer NOT NULL,
	`break_minutes` integer NOT NULL,
	`task` text NOT NULL,
	`running` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `time_entries_by_job` ON `time_entries` (`job_id`,`date`,`minutes`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `time_entries_by_date` ON `time_entries` (`date`,`start_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `time_entries_without_minutes` ON `time_entries` (`date`) WHERE deleted_at is null and minutes = 0;--> statement-breakpoint
CREATE INDEX `time_entries_running` ON `time_entries` (`start_at`) WHERE running = 1;