CREATE TYPE "public"."road_unit" AS ENUM('km', 'mi');--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "distance_unit" "road_unit";