CREATE TYPE "public"."goal" AS ENUM('stress', 'sleep', 'fitness', 'nutrition');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('member', 'editor');--> statement-breakpoint
CREATE TYPE "public"."video_quality" AS ENUM('auto', '480', '720', '1080');--> statement-breakpoint
CREATE TYPE "public"."entitlement_status" AS ENUM('none', 'trial', 'active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('monthly', 'quarterly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."content_type" AS ENUM('meditation', 'breathwork', 'mindfulness', 'sound', 'sleep_meditation', 'workout', 'warmup', 'cooldown');--> statement-breakpoint
CREATE TYPE "public"."meal_type" AS ENUM('breakfast', 'lunch', 'dinner', 'snack');--> statement-breakpoint
CREATE TYPE "public"."workout_style" AS ENUM('strength', 'pilates', 'booty', 'dumbbell', 'other');--> statement-breakpoint
CREATE TYPE "public"."asset_kind" AS ENUM('audio', 'loop', 'video', 'cover');--> statement-breakpoint
CREATE TYPE "public"."asset_status" AS ENUM('uploading', 'queued', 'processing', 'ready', 'failed');--> statement-breakpoint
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
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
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
	"name" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"photo_id" uuid
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "asset_kind" NOT NULL,
	"status" "asset_status" NOT NULL,
	"file_name" text NOT NULL,
	"duration_sec" integer,
	"problem" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breath_patterns" ADD CONSTRAINT "breath_patterns_content_id_content_items_id_fk" FOREIGN KEY ("content_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_cover_id_assets_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_media_id_assets_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_pending_media_id_assets_id_fk" FOREIGN KEY ("pending_media_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_trainer_id_trainers_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."trainers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_cover_id_assets_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trainers" ADD CONSTRAINT "trainers_photo_id_assets_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");