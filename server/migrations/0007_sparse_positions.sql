ALTER TABLE "playlist_items" DROP CONSTRAINT "playlist_items_position";--> statement-breakpoint
ALTER TABLE "playlist_items" ALTER COLUMN "position" SET DATA TYPE double precision;