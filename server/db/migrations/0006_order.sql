ALTER TABLE "tournaments" ADD COLUMN "order_of_play" jsonb;--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "is_pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "fixtures" SET "is_pinned" = true WHERE "starts_at" IS NOT NULL;
