ALTER TABLE "listings" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "only_connections_see_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "only_connections_see_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "listings_by_gender" ON "listings" USING btree ("city_id","pool","sport","gender","search_name","user_id","level") WHERE is_findable and gender is not null;--> statement-breakpoint
CREATE INDEX "listings_by_town_and_gender" ON "listings" USING btree ("town_id","pool","sport","gender","search_name","user_id","level") WHERE is_findable and gender is not null;