CREATE TYPE "public"."goal" AS ENUM('stress', 'sleep', 'fitness', 'nutrition');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('member', 'editor');--> statement-breakpoint
CREATE TYPE "public"."video_quality" AS ENUM('auto', '480', '720', '1080');--> statement-breakpoint
CREATE TYPE "public"."entitlement_status" AS ENUM('none', 'trial', 'active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('monthly', 'quarterly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."content_type" AS ENUM('meditation', 'breathwork', 'mindfulness', 'sound', 'sleep_meditation', 'workout', 'warmup', 'cooldown');--> statement-breakpoint
CREATE TYPE "public"."meal_type" AS ENUM('breakfast', 'lunch', 'dinner', 'snack');--> statement-breakpoint
CREATE TYPE "public"."workout_style" AS ENUM('strength', 'pilates', 'booty', 'dumbbell', 'other');--> statement-breakpoint
CREATE TYPE "public"."change_action" AS ENUM('created', 'updated', 'published', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."change_channel" AS ENUM('console', 'import', 'operator');--> statement-breakpoint
CREATE TYPE "public"."subject_kind" AS ENUM('item', 'recipe', 'trainer', 'affirmation');--> statement-breakpoint
CREATE TYPE "public"."item_kind" AS ENUM('content', 'recipe');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('meditate', 'move', 'affirmation', 'custom');--> statement-breakpoint
CREATE TYPE "public"."asset_kind" AS ENUM('audio', 'loop', 'video', 'cover');--> statement-breakpoint
CREATE TYPE "public"."asset_status" AS ENUM('uploading', 'queued', 'processing', 'ready', 'failed');--> statement-breakpoint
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
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"role" "role" DEFAULT 'member' NOT NULL,
	"goals" "goal"[] DEFAULT '{}' NOT NULL,
	"preferred_minutes" smallint DEFAULT 20 NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"video_quality" "video_quality" DEFAULT 'auto' NOT NULL,
	"cellular_max_quality" "video_quality" DEFAULT '720' NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"bedtime" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower" CHECK ("users"."email" = lower(btrim("users"."email"))),
	CONSTRAINT "users_email_until_deleted" CHECK (("users"."email" is null) = ("users"."deleted_at" is not null)),
	CONSTRAINT "users_preferred_minutes" CHECK ("users"."preferred_minutes" in (15, 20, 30))
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" "entitlement_status" DEFAULT 'none' NOT NULL,
	"plan" "plan",
	"expires_at" timestamp (3) with time zone,
	"will_renew" boolean DEFAULT false NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"source" "store",
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"source" "store" NOT NULL,
	"store_id" text NOT NULL,
	"user_id" uuid,
	"status" "entitlement_status" NOT NULL,
	"plan" "plan" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean NOT NULL,
	"replaces" text,
	"revision" integer NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_source_store_id_pk" PRIMARY KEY("source","store_id")
);
--> statement-breakpoint
CREATE TABLE "affirmations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"text" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "affirmations_date_unique" UNIQUE("date"),
	CONSTRAINT "affirmations_text" CHECK (char_length("affirmations"."text") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "breath_patterns" (
	"content_id" uuid PRIMARY KEY NOT NULL,
	"inhale_sec" smallint NOT NULL,
	"hold1_sec" smallint NOT NULL,
	"exhale_sec" smallint NOT NULL,
	"hold2_sec" smallint NOT NULL,
	"cycles" smallint NOT NULL,
	CONSTRAINT "breath_patterns_breaths" CHECK (least("breath_patterns"."inhale_sec", "breath_patterns"."exhale_sec", "breath_patterns"."cycles") > 0),
	CONSTRAINT "breath_patterns_holds" CHECK (least("breath_patterns"."hold1_sec", "breath_patterns"."hold2_sec") >= 0)
);
--> statement-breakpoint
CREATE TABLE "catalogue_revision" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"earlier_picture_id" uuid,
	"title" text NOT NULL,
	"cover_id" uuid,
	"free" boolean DEFAULT false NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"type" "content_type" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"media_id" uuid,
	"pending_media_id" uuid,
	"duration_sec" integer,
	"trainer_id" uuid,
	"style" "workout_style",
	"equipment" text[] DEFAULT '{}' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"segments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "content_items_title" CHECK ("content_items"."title" <> ''),
	CONSTRAINT "content_items_duration" CHECK ("content_items"."duration_sec" > 0),
	CONSTRAINT "content_items_workout_length" CHECK ("content_items"."type" <> 'workout' or "content_items"."duration_sec" between 900 and 1800),
	CONSTRAINT "content_items_published_is_playable" CHECK (not "content_items"."published" or ("content_items"."duration_sec" is not null and ("content_items"."media_id" is not null or "content_items"."type" = 'breathwork')))
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"earlier_picture_id" uuid,
	"title" text NOT NULL,
	"cover_id" uuid,
	"free" boolean DEFAULT false NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"meal_type" "meal_type" NOT NULL,
	"prep_min" integer NOT NULL,
	"servings" integer NOT NULL,
	"ingredients" jsonb NOT NULL,
	"steps_md" text NOT NULL,
	CONSTRAINT "recipes_title" CHECK ("recipes"."title" <> ''),
	CONSTRAINT "recipes_amounts" CHECK ("recipes"."prep_min" >= 0 and "recipes"."servings" > 0)
);
--> statement-breakpoint
CREATE TABLE "trainers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"earlier_picture_id" uuid,
	"name" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"photo_id" uuid
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"via" "change_channel" NOT NULL,
	"user_id" uuid,
	"kind" "subject_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"title" text NOT NULL,
	"action" "change_action" NOT NULL,
	"fields" text[] DEFAULT '{}' NOT NULL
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
	"position" double precision NOT NULL,
	CONSTRAINT "playlist_items_user_id_playlist_id_content_id_pk" PRIMARY KEY("user_id","playlist_id","content_id")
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
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "asset_kind" NOT NULL,
	"status" "asset_status" NOT NULL,
	"file_name" text NOT NULL,
	"source_key" text,
	"duration_sec" integer,
	"progress" smallint DEFAULT 0 NOT NULL,
	"problem" text,
	"retryable" boolean DEFAULT false NOT NULL,
	"run_id" uuid,
	"heartbeat_at" timestamp (3) with time zone,
	"lost_runs" smallint DEFAULT 0 NOT NULL,
	"unused_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "assets_sourceKey_unique" UNIQUE("source_key")
);
--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breath_patterns" ADD CONSTRAINT "breath_patterns_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_cover_id_assets_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_media_id_assets_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_pending_media_id_assets_id_fk" FOREIGN KEY ("pending_media_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_trainer_id_trainers_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."trainers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_cover_id_assets_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trainers" ADD CONSTRAINT "trainers_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trainers" ADD CONSTRAINT "trainers_photo_id_assets_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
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
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaces" ON "subscriptions" USING btree ("replaces");--> statement-breakpoint
CREATE INDEX "subscriptions_recheck" ON "subscriptions" USING btree ("recheck_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trainers_name" ON "trainers" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "changes_subject" ON "changes" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "changes_user" ON "changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_history" ON "sessions" USING btree ("user_id","started_at","id");