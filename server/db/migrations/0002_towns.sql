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
CREATE INDEX "users_town_id_index" ON "users" USING btree ("town_id");
