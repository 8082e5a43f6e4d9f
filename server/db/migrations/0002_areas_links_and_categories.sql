ALTER TABLE "cities" ADD COLUMN "hub_id" integer;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "merged_into_id" uuid;--> statement-breakpoint
ALTER TABLE "listings" DROP CONSTRAINT "listings_follow_user";--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_listing_key";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "town_id" integer;--> statement-breakpoint
UPDATE "users" SET "town_id" = "city_id";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "town_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_town_id_cities_id_fk" FOREIGN KEY ("town_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "town_id" integer;--> statement-breakpoint
UPDATE "listings" SET "town_id" = "city_id";--> statement-breakpoint
ALTER TABLE "listings" ALTER COLUMN "town_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "club_events" ADD COLUMN "town_id" integer;--> statement-breakpoint
UPDATE "club_events" SET "town_id" = "city_id";--> statement-breakpoint
ALTER TABLE "club_events" ALTER COLUMN "town_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "club_events" ADD CONSTRAINT "club_events_town_id_cities_id_fk" FOREIGN KEY ("town_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_listing_key" UNIQUE("id","city_id","town_id","pool","is_findable","member_until","search_name");--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_follow_user" FOREIGN KEY ("user_id","city_id","town_id","pool","is_findable","member_until","search_name") REFERENCES "public"."users"("id","city_id","town_id","pool","is_findable","member_until","search_name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "listings_town_radar" ON "listings" USING btree ("town_id","bucket","free_days") WHERE is_findable;--> statement-breakpoint
CREATE INDEX "listings_by_town" ON "listings" USING btree ("town_id","pool","sport","search_name","user_id","level") WHERE is_findable;--> statement-breakpoint
CREATE INDEX "users_town_id_index" ON "users" USING btree ("town_id");--> statement-breakpoint
ALTER TABLE "courts" ADD COLUMN "town_id" integer;--> statement-breakpoint
UPDATE "courts" SET "town_id" = "city_id";--> statement-breakpoint
ALTER TABLE "courts" ALTER COLUMN "town_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_town_id_cities_id_fk" FOREIGN KEY ("town_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courts" ALTER COLUMN "manager_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "courts" ADD COLUMN "added_by_id" uuid;--> statement-breakpoint
ALTER TABLE "courts" ADD COLUMN "credit" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "courts" ADD COLUMN "imported_pin" jsonb;--> statement-breakpoint
ALTER TABLE "courts" ADD COLUMN "booking_url" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_added_by_id_users_id_fk" FOREIGN KEY ("added_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "courts_added_by_id_index" ON "courts" USING btree ("added_by_id");--> statement-breakpoint
CREATE TABLE "court_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"court_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"details" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "court_claims_one_each" UNIQUE("court_id","user_id")
);--> statement-breakpoint
ALTER TABLE "court_claims" ADD CONSTRAINT "court_claims_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "court_claims" ADD CONSTRAINT "court_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "court_claims_user_id_index" ON "court_claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "court_claims_sent_at_id_index" ON "court_claims" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "invites_at_court" ON "invites" USING btree ("court_id","starts_at") WHERE court_id is not null;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "first_category_id" uuid;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "event_id" uuid GENERATED ALWAYS AS (coalesce(first_category_id, id)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "category_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "category_no" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_first_category_id_tournaments_id_fk" FOREIGN KEY ("first_category_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" DROP CONSTRAINT "tournaments_publicSlug_unique";--> statement-breakpoint
CREATE UNIQUE INDEX "tournaments_by_link" ON "tournaments" USING btree ("public_slug") WHERE first_category_id is null;--> statement-breakpoint
CREATE INDEX "tournaments_of_event" ON "tournaments" USING btree ("event_id","category_no");--> statement-breakpoint
ALTER TABLE "entry_players" ADD COLUMN "person_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "full_name" text GENERATED ALWAYS AS (name || coalesce(' · ' || nullif(category_name, ''), '')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "has_consolation" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "promoted" smallint DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "reminded_on" date;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "is_leaving" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "tournaments_to_remind" ON "tournaments" USING btree ("reminded_on") WHERE status = 'running' and reminded_on is not null;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "order_of_play" jsonb;--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "is_pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "fixtures" SET "is_pinned" = true WHERE "starts_at" IS NOT NULL;--> statement-breakpoint
CREATE TABLE "links" (
	"code" text PRIMARY KEY NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"guest_digest" text DEFAULT '' NOT NULL,
	"shows_name" boolean DEFAULT true NOT NULL,
	"shows_place" boolean DEFAULT true NOT NULL,
	"recipient_id" uuid,
	CONSTRAINT "links_once" UNIQUE("sender_id","kind","subject_id","position")
);--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "links_recipient_id_index" ON "links" USING btree ("recipient_id") WHERE recipient_id is not null;
