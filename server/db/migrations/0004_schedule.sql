ALTER TABLE "invites" ADD COLUMN "proposed_starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "proposed_court_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "fixture_id" uuid;--> statement-breakpoint
ALTER TABLE "seats" ADD COLUMN "wants_move" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "calendar_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "calendar_addresses_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "fixture_reminders" (
	"fixture_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fixture_reminders_fixture_id_entry_id_starts_at_pk" PRIMARY KEY("fixture_id","entry_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "skipped_fixtures" (
	"user_id" uuid NOT NULL,
	"fixture_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "skipped_fixtures_fixture_id_user_id_starts_at_pk" PRIMARY KEY("fixture_id","user_id","starts_at")
);
--> statement-breakpoint
ALTER TABLE "skipped_fixtures" ADD CONSTRAINT "skipped_fixtures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_fixtures" ADD CONSTRAINT "skipped_fixtures_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_proposed_court_id_courts_id_fk" FOREIGN KEY ("proposed_court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_addresses" ADD CONSTRAINT "calendar_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixture_reminders" ADD CONSTRAINT "fixture_reminders_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_of_fixture" ON "invites" USING btree ("fixture_id") WHERE fixture_id is not null;--> statement-breakpoint
CREATE INDEX "fixtures_booked" ON "fixtures" USING btree ("starts_at") WHERE starts_at is not null;
