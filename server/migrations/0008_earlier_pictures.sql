ALTER TABLE "content_items" ADD COLUMN "earlier_picture_id" uuid;--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "earlier_picture_id" uuid;--> statement-breakpoint
ALTER TABLE "trainers" ADD COLUMN "earlier_picture_id" uuid;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trainers" ADD CONSTRAINT "trainers_earlier_picture_id_assets_id_fk" FOREIGN KEY ("earlier_picture_id") REFERENCES "public"."assets"("id") ON DELETE no action ON UPDATE no action;