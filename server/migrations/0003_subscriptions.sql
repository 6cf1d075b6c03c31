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
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaces" ON "subscriptions" USING btree ("replaces");--> statement-breakpoint
CREATE INDEX "subscriptions_recheck" ON "subscriptions" USING btree ("recheck_at");