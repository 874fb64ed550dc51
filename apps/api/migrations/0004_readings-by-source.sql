ALTER TABLE "readiness_days" ADD COLUMN "health" jsonb;--> statement-breakpoint
ALTER TABLE "readiness_days" ADD COLUMN "edited_at" jsonb;