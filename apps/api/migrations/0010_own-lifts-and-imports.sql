ALTER TYPE "public"."set_method" ADD VALUE 'import';--> statement-breakpoint
ALTER TABLE "set_logs" DROP CONSTRAINT "set_logs_exercise_id_exercises_id_fk";
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "set_logs" ADD COLUMN "catalogue_exercise_id" text GENERATED ALWAYS AS (case when exercise_id not like 'own:%' then exercise_id end) STORED;--> statement-breakpoint
ALTER TABLE "set_logs" ADD COLUMN "is_unrated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_catalogue_exercise_id_exercises_id_fk" FOREIGN KEY ("catalogue_exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_unrated" CHECK (not "set_logs"."is_unrated" or "set_logs"."effort" is null);