ALTER TABLE "notices" ADD COLUMN "quotes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
-- An event's name and a fixture's court stood in the wording, where no youth may read them.
UPDATE "notices" SET "wording" = CASE
    WHEN "wording" LIKE '% was called off.' THEN 'An event was called off.'
    WHEN "when" IS NOT NULL THEN 'Your match in an event: {when}.'
    ELSE 'There is news about an event of yours.' END
  WHERE "link" LIKE '/tournaments%' AND "user_id" IN (SELECT "id" FROM "users" WHERE "pool" = 'youth');--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocked_name" text DEFAULT '' NOT NULL, ADD COLUMN "known_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "blocks" SET
  "blocked_name" = (SELECT "name" FROM "users" WHERE "id" = "blocked_id"),
  "known_names" = array(
    SELECT unnest(array_remove(array["name", "photo_id"::text], NULL)) FROM "users" WHERE "id" IN ("blocker_id", "blocked_id")
    UNION SELECT unnest(array["name", "address"]) FROM "courts" WHERE "manager_id" IN ("blocker_id", "blocked_id")
    UNION SELECT "photo_id"::text FROM "court_photos" JOIN "courts" ON "courts"."id" = "court_id"
      WHERE "manager_id" IN ("blocker_id", "blocked_id")
    UNION SELECT unnest(array["name", "venue"]) FROM "tournaments"
      WHERE "organiser_id" IN ("blocker_id", "blocked_id") AND "status" <> 'draft'
    UNION SELECT "name" FROM "club_groups" WHERE "host_id" IN ("blocker_id", "blocked_id"));--> statement-breakpoint
ALTER TABLE "club_groups" ADD COLUMN "writer_id" uuid;--> statement-breakpoint
ALTER TABLE "club_groups" ADD CONSTRAINT "club_groups_writer_id_users_id_fk" FOREIGN KEY ("writer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "club_groups_writer_id_index" ON "club_groups" USING btree ("writer_id");--> statement-breakpoint
CREATE TABLE "answered_requests" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"sealed_answer" "bytea" NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "answered_requests_answered_at_index" ON "answered_requests" USING btree ("answered_at");
--> statement-breakpoint
CREATE TABLE "reported_photos" (
	"report_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"picture" "bytea" NOT NULL,
	CONSTRAINT "reported_photos_report_id_photo_id_pk" PRIMARY KEY("report_id","photo_id")
);
--> statement-breakpoint
ALTER TABLE "reported_photos" ADD CONSTRAINT "reported_photos_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_quoting" ON "notices" USING gin ("quotes" jsonb_path_ops) WHERE quotes <> '{}';
