-- These hold only the stored replay, which is rebuilt from the history when it is next needed.
TRUNCATE "coach_states", "coach_months", "session_reports", "load_progress";--> statement-breakpoint
ALTER TABLE "session_reports" ALTER COLUMN "decision" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "session_reports" ALTER COLUMN "decision" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_months" ADD COLUMN "revision" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_months" ADD COLUMN "checkpoint" json NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_states" ADD COLUMN "rules_version" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_states" ADD COLUMN "latest_month_start" json NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_months" DROP COLUMN "coach";--> statement-breakpoint
ALTER TABLE "load_progress" DROP COLUMN "reps";--> statement-breakpoint
ALTER TABLE "load_progress" DROP COLUMN "rounds";--> statement-breakpoint
ALTER TABLE "load_progress" DROP COLUMN "rest_s";--> statement-breakpoint
ALTER TABLE "load_progress" DROP COLUMN "ranges";--> statement-breakpoint
DROP TYPE "public"."decision";