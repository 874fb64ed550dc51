CREATE TYPE "public"."unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TYPE "public"."equipment" AS ENUM('kb', 'kb_bodyweight', 'kb_barbell');--> statement-breakpoint
CREATE TYPE "public"."goal" AS ENUM('strength', 'hypertrophy', 'power', 'density', 'conditioning', 'skill');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('new', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."modality" AS ENUM('run', 'row', 'bike', 'ski', 'swim', 'sled', 'other');--> statement-breakpoint
CREATE TYPE "public"."set_method" AS ENUM('camera', 'manual', 'video', 'complex');--> statement-breakpoint
CREATE TYPE "public"."side" AS ENUM('left', 'right');--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries_left" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"is_email_confirmed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"level" "level" DEFAULT 'new' NOT NULL,
	"goal" "goal" DEFAULT 'strength' NOT NULL,
	"weekdays" smallint[] DEFAULT '{}' NOT NULL,
	"bells_kg" double precision[] DEFAULT '{}' NOT NULL,
	"unit" "unit" DEFAULT 'kg' NOT NULL,
	"max_heart_rate" smallint,
	"revision" integer DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "complexes" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"movements" text[] NOT NULL,
	"round_s" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"pattern" text NOT NULL,
	"camera_countable" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "program_days" (
	"program_id" text NOT NULL,
	"day_index" smallint NOT NULL,
	"week" smallint NOT NULL,
	"day" smallint NOT NULL,
	"is_retest" boolean NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "program_days_program_id_day_index_pk" PRIMARY KEY("program_id","day_index")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"level" "level" NOT NULL,
	"goal" "goal" NOT NULL,
	"weeks" smallint NOT NULL,
	"days_per_week" smallint NOT NULL,
	"equipment" "equipment" NOT NULL,
	"week_focus" text[] NOT NULL,
	CONSTRAINT "programs_weeks" CHECK ("programs"."weeks" between 4 and 26),
	CONSTRAINT "programs_days_per_week" CHECK ("programs"."days_per_week" between 2 and 5)
);
--> statement-breakpoint
CREATE TABLE "cardio_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"effort" smallint,
	"logged_at" timestamp (3) with time zone NOT NULL,
	"modality" "modality" NOT NULL,
	"duration_s" integer NOT NULL,
	"distance_m" integer,
	"zone_s" integer[] NOT NULL,
	"average_heart_rate" smallint,
	"replaces" jsonb,
	CONSTRAINT "cardio_logs_duration" CHECK ("cardio_logs"."duration_s" between 1 and 36000),
	CONSTRAINT "cardio_logs_effort" CHECK ("cardio_logs"."effort" between 1 and 10),
	CONSTRAINT "cardio_logs_five_zones" CHECK (cardinality("cardio_logs"."zone_s") = 5)
);
--> statement-breakpoint
CREATE TABLE "choices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "deleted_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"program_id" text NOT NULL,
	"continues_at_week" smallint
);
--> statement-breakpoint
CREATE TABLE "readiness_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"revision" integer NOT NULL,
	"sleep_h" double precision,
	"sleep_source" text,
	"hrv_ms" double precision,
	"hrv_source" text,
	"rhr" double precision,
	"rhr_source" text,
	"score" smallint,
	CONSTRAINT "readiness_days_user_id_date_pk" PRIMARY KEY("user_id","date"),
	CONSTRAINT "readiness_days_score" CHECK ("readiness_days"."score" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "removed_logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "removed_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"readiness" smallint,
	"program_id" text,
	"day_index" smallint,
	"enrollment_id" uuid,
	"targets" jsonb NOT NULL,
	CONSTRAINT "sessions_owner" UNIQUE("id","user_id"),
	CONSTRAINT "sessions_end_after_start" CHECK ("sessions"."ended_at" >= "sessions"."started_at"),
	CONSTRAINT "sessions_readiness" CHECK ("sessions"."readiness" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "set_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"effort" smallint,
	"logged_at" timestamp (3) with time zone NOT NULL,
	"lift_id" text NOT NULL,
	"exercise_id" text NOT NULL,
	"round" smallint NOT NULL,
	"side" "side",
	"method" "set_method" NOT NULL,
	"reps" smallint NOT NULL,
	"seconds" smallint,
	"load_kg" double precision NOT NULL,
	CONSTRAINT "set_logs_reps" CHECK ("set_logs"."reps" between 0 and 500),
	CONSTRAINT "set_logs_seconds" CHECK ("set_logs"."seconds" between 0 and 3600),
	CONSTRAINT "set_logs_load" CHECK ("set_logs"."load_kg" between 0 and 100),
	CONSTRAINT "set_logs_effort" CHECK ("set_logs"."effort" between 1 and 10)
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_days" ADD CONSTRAINT "program_days_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cardio_logs" ADD CONSTRAINT "cardio_logs_session" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."sessions"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "choices" ADD CONSTRAINT "choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_sessions" ADD CONSTRAINT "deleted_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readiness_days" ADD CONSTRAINT "readiness_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_logs" ADD CONSTRAINT "removed_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_program_day" FOREIGN KEY ("program_id","day_index") REFERENCES "public"."program_days"("program_id","day_index") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_session" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."sessions"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_codes_expiry" ON "login_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cardio_logs_by_session" ON "cardio_logs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "choices_revision" ON "choices" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "deleted_sessions_revision" ON "deleted_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "enrollments_revision" ON "enrollments" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "readiness_days_revision" ON "readiness_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_revision" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "set_logs_by_session" ON "set_logs" USING btree ("session_id");