CREATE TYPE "public"."unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."equipment" AS ENUM('kb', 'kb_bodyweight', 'kb_barbell');--> statement-breakpoint
CREATE TYPE "public"."goal" AS ENUM('strength', 'hypertrophy', 'power', 'density', 'conditioning', 'skill');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('new', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."chat_role" AS ENUM('user', 'coach');--> statement-breakpoint
CREATE TYPE "public"."decision" AS ENUM('back_off', 'hold', 'add');--> statement-breakpoint
CREATE TYPE "public"."read_kind" AS ENUM('session', 'weekly', 'monthly', 'last30', 'brief');--> statement-breakpoint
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
	"free_reads_left" smallint DEFAULT 2 NOT NULL,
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
CREATE TABLE "entitlements" (
	"store" "store" NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"is_trial" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlements_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "refunded_payments" (
	"id" text PRIMARY KEY NOT NULL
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
CREATE TABLE "ai_reads" (
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"citations" json NOT NULL,
	"leads_to_adapting" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"kind" "read_kind" NOT NULL,
	"session_id" uuid,
	"basis" text NOT NULL,
	CONSTRAINT "ai_reads_one_each" UNIQUE NULLS NOT DISTINCT("user_id","kind","session_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"citations" json NOT NULL,
	"leads_to_adapting" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"role" "chat_role" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_months" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"coach" json NOT NULL,
	CONSTRAINT "coach_months_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "coach_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"state" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "load_progress" (
	"user_id" uuid NOT NULL,
	"lift_id" text NOT NULL,
	"load_kg" double precision NOT NULL,
	"reps" smallint NOT NULL,
	"rounds" smallint NOT NULL,
	"rest_s" smallint NOT NULL,
	"streak" integer NOT NULL,
	"ranges" json NOT NULL,
	CONSTRAINT "load_progress_user_id_lift_id_pk" PRIMARY KEY("user_id","lift_id")
);
--> statement-breakpoint
CREATE TABLE "session_reports" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"decision" "decision" NOT NULL,
	"decision_reason" text NOT NULL,
	"report" json NOT NULL,
	"totals" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"join_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "group_members_join_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "group_members_once" UNIQUE("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"join_code" text NOT NULL,
	CONSTRAINT "groups_joinCode_unique" UNIQUE("join_code"),
	CONSTRAINT "groups_name_length" CHECK (char_length("groups"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "name_reports" (
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"reported_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "name_reports_reporter_id_reported_id_group_id_name_pk" PRIMARY KEY("reporter_id","reported_id","group_id","name")
);
--> statement-breakpoint
CREATE TABLE "shared_sessions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "shared_sessions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"date" date NOT NULL,
	"volume_kg" numeric(12, 2) NOT NULL,
	"cardio_s" integer NOT NULL,
	"lifts" json NOT NULL,
	CONSTRAINT "shared_sessions_once" UNIQUE("session_id","group_id")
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
	"at" timestamp (3) with time zone,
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
	"adaptation" jsonb,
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
	"video" jsonb,
	CONSTRAINT "set_logs_reps" CHECK ("set_logs"."reps" between 0 and 500),
	CONSTRAINT "set_logs_seconds" CHECK ("set_logs"."seconds" between 0 and 3600),
	CONSTRAINT "set_logs_load" CHECK ("set_logs"."load_kg" between 0 and 100),
	CONSTRAINT "set_logs_effort" CHECK ("set_logs"."effort" between 1 and 10)
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"analysis" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_days" ADD CONSTRAINT "program_days_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD CONSTRAINT "ai_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_reads" ADD CONSTRAINT "ai_reads_session" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."sessions"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_months" ADD CONSTRAINT "coach_months_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_states" ADD CONSTRAINT "coach_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "load_progress" ADD CONSTRAINT "load_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_reports" ADD CONSTRAINT "session_reports_session" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."sessions"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_sessions" ADD CONSTRAINT "shared_sessions_session" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."sessions"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_sessions" ADD CONSTRAINT "shared_sessions_member" FOREIGN KEY ("group_id","user_id") REFERENCES "public"."group_members"("group_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
ALTER TABLE "videos" ADD CONSTRAINT "videos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_codes_expiry" ON "login_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_thread" ON "chat_messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "session_reports_in_order" ON "session_reports" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "group_members_user" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "groups_owner" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_sessions_feed" ON "shared_sessions" USING btree ("group_id","id");--> statement-breakpoint
CREATE INDEX "shared_sessions_week" ON "shared_sessions" USING btree ("group_id","date");--> statement-breakpoint
CREATE INDEX "cardio_logs_by_session" ON "cardio_logs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "choices_revision" ON "choices" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "deleted_sessions_revision" ON "deleted_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "enrollments_revision" ON "enrollments" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "readiness_days_revision" ON "readiness_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_revision" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_in_order" ON "sessions" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "set_logs_by_session" ON "set_logs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "videos_session" ON "videos" USING btree ("user_id","session_id");