CREATE TABLE `balloons` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`registration` text NOT NULL,
	`volume_m3` real NOT NULL,
	`empty_weight_kg` real NOT NULL,
	`max_envelope_temp_c` real NOT NULL,
	`max_takeoff_mass_kg` real,
	`burners` integer NOT NULL,
	`tanks` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flights` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`stopped_at` integer,
	`takeoff_at` integer,
	`landing_at` integer,
	`landings` integer NOT NULL,
	`balloon_id` text,
	`balloon_name` text NOT NULL,
	`balloon_registration` text NOT NULL,
	`passengers` integer NOT NULL,
	`site` text NOT NULL,
	`landing_place` text NOT NULL,
	`notes` text NOT NULL,
	`pilot_function` text NOT NULL,
	`night` integer NOT NULL,
	`tethered` integer NOT NULL,
	`live_room_id` text,
	`group_code` text,
	`distance_m` real NOT NULL,
	`max_alt_m` real,
	`max_climb_ms` real,
	`max_sink_ms` real,
	`outline` text NOT NULL,
	FOREIGN KEY (`balloon_id`) REFERENCES `balloons`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `flights_by_status` ON `flights` (`status`,`takeoff_at`,`landing_at`,`id`,`site`,`landing_place`,`notes`,`balloon_name`,`balloon_registration`,`pilot_function`,`distance_m`,`landings`,outline ->> '$[0][0]',outline ->> '$[0][1]',outline ->> '$[#-1][0]',outline ->> '$[#-1][1]');--> statement-breakpoint
CREATE TABLE `forecast_cache` (
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elevation_m` real NOT NULL,
	`fetched_at` text NOT NULL,
	`hourly` text NOT NULL,
	PRIMARY KEY(`lat`, `lon`)
);
--> statement-breakpoint
CREATE TABLE `load_draft` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loads` (
	`id` text PRIMARY KEY NOT NULL,
	`flight_id` text,
	`saved_at` integer NOT NULL,
	`balloon_id` text NOT NULL,
	`balloon_name` text NOT NULL,
	`empty_weight_kg` real NOT NULL,
	`envelope_temp_c` real NOT NULL,
	`max_takeoff_mass_kg` real,
	`ambient_temp_c` real NOT NULL,
	`elevation_m` real,
	`pressure_hpa` real NOT NULL,
	`lift_kg` real NOT NULL,
	`ceiling` text,
	`limit` text NOT NULL,
	`limit_kg` real NOT NULL,
	`fuel_kg` real NOT NULL,
	`pilot_kg` real NOT NULL,
	`passengers_kg` text NOT NULL,
	`occupants_kg` real NOT NULL,
	`takeoff_mass_kg` real NOT NULL,
	`payload_kg` real NOT NULL,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `loads_flightId_unique` ON `loads` (`flight_id`);--> statement-breakpoint
CREATE TABLE `offline_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bounds` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`tile_count` integer NOT NULL,
	`stored_count` integer NOT NULL,
	`bytes` integer NOT NULL,
	`status` text NOT NULL,
	`problem` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `overlays` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`file_name` text NOT NULL,
	`visible` integer NOT NULL,
	`colour` text NOT NULL,
	`created_at` integer NOT NULL,
	`counts` text NOT NULL,
	`bounds` text NOT NULL,
	`preview` text NOT NULL,
	`left_out` text NOT NULL,
	`features` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`flight_id` text PRIMARY KEY NOT NULL,
	`tracker` text NOT NULL,
	`stops_at` integer,
	`kept_landing_at` integer,
	`date_shift_ms` integer NOT NULL,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `restores` (
	`settings` text
);
--> statement-breakpoint
CREATE TABLE `shares` (
	`write_key` text PRIMARY KEY NOT NULL,
	`flight_id` text NOT NULL,
	`server_url` text NOT NULL,
	`with_crew` integer NOT NULL,
	`group_code` text NOT NULL,
	`balloon_name` text NOT NULL,
	`stage` text NOT NULL,
	`farewells` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`flight_id` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real NOT NULL,
	`gps_alt_m` real NOT NULL,
	`baro_alt_m` real,
	`accuracy_m` real NOT NULL,
	`speed_ms` real NOT NULL,
	`heading_deg` real NOT NULL,
	`v_speed_ms` real,
	PRIMARY KEY(`flight_id`, `t`),
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
