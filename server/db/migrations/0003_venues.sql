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
);
--> statement-breakpoint
ALTER TABLE "court_claims" ADD CONSTRAINT "court_claims_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "court_claims" ADD CONSTRAINT "court_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "court_claims_user_id_index" ON "court_claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "court_claims_sent_at_id_index" ON "court_claims" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "invites_at_court" ON "invites" USING btree ("court_id","starts_at") WHERE court_id is not null;
