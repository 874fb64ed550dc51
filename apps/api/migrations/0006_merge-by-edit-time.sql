CREATE TABLE "history_writes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restored_epochs" (
	"user_id" uuid NOT NULL,
	"epoch" uuid NOT NULL,
	CONSTRAINT "restored_epochs_user_id_epoch_pk" PRIMARY KEY("user_id","epoch")
);
--> statement-breakpoint
ALTER TABLE "cardio_logs" ADD COLUMN "edited_at" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "removed_log_ids" uuid[];--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "edited_at" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "size" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "set_logs" ADD COLUMN "edited_at" jsonb;--> statement-breakpoint
ALTER TABLE "history_writes" ADD CONSTRAINT "history_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restored_epochs" ADD CONSTRAINT "restored_epochs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "history_writes_revision" ON "history_writes" USING btree ("user_id","revision");--> statement-breakpoint
-- An estimate, until the session is next written.
UPDATE "sessions" SET "size" = 400 + length("targets"::text)
	+ (SELECT coalesce(sum(240 + coalesce(length("video"::text), 0)), 0) FROM "set_logs" WHERE "session_id" = "sessions"."id")
	+ (SELECT 220 * count(*) FROM "cardio_logs" WHERE "session_id" = "sessions"."id");--> statement-breakpoint
-- So that phones notice a backup from before this migration, which gets other ids.
INSERT INTO "history_writes" ("user_id", "revision") SELECT "id", "revision" FROM "users";--> statement-breakpoint
-- Two phones could empty a session between them, which left it in feeds.
DELETE FROM "shared_sessions"
WHERE NOT EXISTS (SELECT FROM "set_logs" WHERE "session_id" = "shared_sessions"."session_id")
	AND NOT EXISTS (SELECT FROM "cardio_logs" WHERE "session_id" = "shared_sessions"."session_id");
