ALTER TABLE "assets" ADD COLUMN "source_key" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "progress" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "retryable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "run_id" uuid;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "heartbeat_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "lost_runs" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "unused_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_sourceKey_unique" UNIQUE("source_key");