ALTER TABLE "ai_reads" ADD COLUMN "review" json;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD COLUMN "offer" json;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD COLUMN "rests_on" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD COLUMN "sessions_hash" text;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD COLUMN "free_rewrites" integer DEFAULT 0 NOT NULL;