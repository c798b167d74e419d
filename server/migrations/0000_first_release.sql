CREATE TABLE "forecast_spending" (
	"client" text NOT NULL,
	"places" integer NOT NULL,
	"at" bigint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"cell" text PRIMARY KEY NOT NULL,
	"fetched_at" bigint NOT NULL,
	"json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "points" (
	"room_id" uuid NOT NULL,
	"t" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt_m" double precision NOT NULL,
	"v_speed_ms" double precision,
	"group_id" uuid,
	"for_crew" boolean NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "points_room_id_t_pk" PRIMARY KEY("room_id","t")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"written_at" bigint NOT NULL,
	"group_id" uuid,
	"band_height_m" integer,
	"points_offered" integer DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statuses" (
	"room_id" uuid NOT NULL,
	"for_crew" boolean NOT NULL,
	"t" bigint NOT NULL,
	"status" text NOT NULL,
	"status_at" bigint NOT NULL,
	CONSTRAINT "statuses_room_id_for_crew_pk" PRIMARY KEY("room_id","for_crew")
);
--> statement-breakpoint
CREATE INDEX "forecasts_by_age" ON "forecasts" USING btree ("fetched_at");--> statement-breakpoint
CREATE INDEX "group_only_points" ON "points" USING btree ("t") WHERE not "points"."for_crew";--> statement-breakpoint
CREATE INDEX "rooms_by_group" ON "rooms" USING btree ("group_id");