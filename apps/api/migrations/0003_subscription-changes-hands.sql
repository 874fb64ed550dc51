ALTER TABLE "entitlements" DROP CONSTRAINT "entitlements_store_subscription_id_pk";--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "subscription_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_subscription" UNIQUE("store","subscription_id");