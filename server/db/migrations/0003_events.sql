ALTER TABLE "entries" ADD COLUMN "kept_place" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "planned_on" date;--> statement-breakpoint
-- Finished events and knockouts under way were played with the withdrawn in their places.
UPDATE "entries" SET "kept_place" = true FROM "tournaments"
WHERE "tournaments"."id" = "entries"."tournament_id" AND "withdrawal_order" IS NOT NULL
  AND ("tournaments"."status" = 'finished' OR EXISTS (
    SELECT FROM "fixtures" WHERE "fixtures"."tournament_id" = "tournaments"."id" AND "result" IS NOT NULL
      AND "plan"->'fixtures'->("no"::integer)->>'stage' <> 'group'));
