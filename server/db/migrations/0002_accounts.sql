ALTER TABLE "appeals" ADD COLUMN "answered_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "appeals" SET "answered_at" = coalesce((
	SELECT min("created_at") FROM "operator_actions"
	WHERE "user_id" = "appeals"."user_id" AND "wording" = 'Answered {name}' AND "created_at" >= "appeals"."sent_at"
), "sent_at") WHERE "answer" IS NOT NULL;
