CREATE TYPE "public"."change_action" AS ENUM('created', 'updated', 'published', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."change_channel" AS ENUM('console', 'import', 'operator');--> statement-breakpoint
CREATE TYPE "public"."subject_kind" AS ENUM('item', 'recipe', 'trainer', 'affirmation');--> statement-breakpoint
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
ALTER TABLE "changes" ADD CONSTRAINT "changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "changes_subject" ON "changes" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "changes_user" ON "changes" USING btree ("user_id");