CREATE TABLE `cache_info` (
	`member_id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`directory` text,
	`total_item_count` integer,
	`synced_at` text
);
--> statement-breakpoint
CREATE TABLE `item_rows` (
	`id` text PRIMARY KEY NOT NULL,
	`tag_uid` text,
	`site_id` text NOT NULL,
	`status` text NOT NULL,
	`holder_id` text,
	`due_at` text,
	`missing_since` text,
	`category` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_rows_tag` ON `item_rows` (`tag_uid`);--> statement-breakpoint
CREATE INDEX `item_rows_order` ON `item_rows` (`sort_key`,`id`,`site_id`,`status`,`due_at`,`missing_since`,`tag_uid`,`holder_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `item_rows_holder` ON `item_rows` (`holder_id`,`due_at`);--> statement-breakpoint
CREATE INDEX `item_rows_category` ON `item_rows` (`category`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`member_id` text NOT NULL,
	`email` text NOT NULL,
	`item_id` text NOT NULL,
	`item_name` text,
	`target_name` text NOT NULL,
	`action` text NOT NULL,
	`queued_at` text NOT NULL,
	`status` text NOT NULL,
	`revision` integer,
	`reason` text,
	`tagged_item_name` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_item` ON `outbox` (`item_id`);--> statement-breakpoint
CREATE TABLE `report_rows` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`site_id` text NOT NULL,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	`report` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `report_rows_item` ON `report_rows` (`item_id`);--> statement-breakpoint
CREATE INDEX `report_rows_order` ON `report_rows` (`state`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `responses` (
	`key` text PRIMARY KEY NOT NULL,
	`loaded_at` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `snapshots` (
	`item_id` text PRIMARY KEY NOT NULL,
	`is_provisional` integer NOT NULL,
	`snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `snapshots_provisional` ON `snapshots` (`is_provisional`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`photo_key` text NOT NULL,
	`member_id` text NOT NULL,
	`email` text NOT NULL,
	`item_id` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `uploads_photo_key_unique` ON `uploads` (`photo_key`);