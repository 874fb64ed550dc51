CREATE TABLE "revoked_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
-- A code that was sent before this belongs to no network, and works from any.
ALTER TABLE "login_codes" ADD COLUMN "network_hash" text NOT NULL DEFAULT '';--> statement-breakpoint
ALTER TABLE "login_codes" ALTER COLUMN "network_hash" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "login_codes" DROP CONSTRAINT "login_codes_pkey";--> statement-breakpoint
ALTER TABLE "login_codes" ADD CONSTRAINT "login_codes_email_network_hash_pk" PRIMARY KEY("email","network_hash");--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "code_used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "revoked_tokens" ADD CONSTRAINT "revoked_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "revoked_tokens_user" ON "revoked_tokens" USING btree ("user_id");