ALTER TABLE "tournaments" ADD COLUMN "first_category_id" uuid;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "event_id" uuid GENERATED ALWAYS AS (coalesce(first_category_id, id)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "category_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "category_no" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_first_category_id_tournaments_id_fk" FOREIGN KEY ("first_category_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" DROP CONSTRAINT "tournaments_publicSlug_unique";--> statement-breakpoint
CREATE UNIQUE INDEX "tournaments_by_link" ON "tournaments" USING btree ("public_slug") WHERE first_category_id is null;--> statement-breakpoint
CREATE INDEX "tournaments_of_event" ON "tournaments" USING btree ("event_id","category_no");--> statement-breakpoint
ALTER TABLE "entry_players" ADD COLUMN "person_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "full_name" text GENERATED ALWAYS AS (name || coalesce(' · ' || nullif(category_name, ''), '')) STORED NOT NULL;
