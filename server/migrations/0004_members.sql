CREATE TYPE "public"."item_kind" AS ENUM('content', 'recipe');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('meditate', 'move', 'affirmation', 'custom');--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"renews_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"applied_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "applied_writes_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" smallint DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_revision" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"item_kind" "item_kind" NOT NULL,
	"item_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_user_id_item_kind_item_id_pk" PRIMARY KEY("user_id","item_kind","item_id")
);
--> statement-breakpoint
CREATE TABLE "playlist_items" (
	"user_id" uuid NOT NULL,
	"playlist_id" uuid NOT NULL,
	"content_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "playlist_items_user_id_playlist_id_content_id_pk" PRIMARY KEY("user_id","playlist_id","content_id"),
	CONSTRAINT "playlist_items_position" CHECK ("playlist_items"."position" between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "playlists" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "playlists_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "playlists_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "playlists_name_once" UNIQUE("user_id","name_key"),
	CONSTRAINT "playlists_name" CHECK (char_length("playlists"."name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"time" text NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"kind" "reminder_kind" NOT NULL,
	"label" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "reminders_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "reminders_time" CHECK ("reminders"."time" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
	CONSTRAINT "reminders_weekdays" CHECK (cardinality("reminders"."weekdays") > 0 and "reminders"."weekdays" <@ '{1,2,3,4,5,6,7}'),
	CONSTRAINT "reminders_label" CHECK (char_length("reminders"."label") between 0 and 40)
);
--> statement-breakpoint
CREATE TABLE "shopping_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shopping_entries_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"qty" text NOT NULL,
	"item" text NOT NULL,
	"recipe_id" uuid,
	"checked" boolean NOT NULL,
	CONSTRAINT "shopping_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "shopping_entries_qty" CHECK (char_length("shopping_entries"."qty") between 0 and 60),
	CONSTRAINT "shopping_entries_item" CHECK (char_length("shopping_entries"."item") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "completed_days" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"days" datemultirange NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"local_date" date NOT NULL,
	"seconds_played" integer NOT NULL,
	"position_sec" integer NOT NULL,
	"content_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "content_type" NOT NULL,
	"duration_sec" integer NOT NULL,
	"completed" boolean GENERATED ALWAYS AS (seconds_played * 10 >= duration_sec * 9) STORED NOT NULL,
	CONSTRAINT "sessions_user_id_client_id_pk" PRIMARY KEY("user_id","client_id"),
	CONSTRAINT "sessions_seconds" CHECK ("sessions"."seconds_played" between 0 and 43200 and "sessions"."position_sec" >= 0)
);
--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_items" ADD CONSTRAINT "playlist_items_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlist_items" ADD CONSTRAINT "playlist_items_playlist" FOREIGN KEY ("user_id","playlist_id") REFERENCES "public"."playlists"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playlists" ADD CONSTRAINT "playlists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_entries" ADD CONSTRAINT "shopping_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completed_days" ADD CONSTRAINT "completed_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applied_writes_age" ON "applied_writes" USING brin ("applied_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_address" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "sessions_history" ON "sessions" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "trainers_name" ON "trainers" USING btree (lower("name"));