ALTER TABLE "chat_messages" ADD COLUMN "actions" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "suggestions" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "is_emergency" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "context" json;