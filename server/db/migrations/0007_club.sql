ALTER TABLE "memberships" ADD COLUMN "granted_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_guests" ADD COLUMN "is_released" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "health_days" DROP COLUMN "consent_id";--> statement-breakpoint
CREATE TABLE "group_removals" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "group_removals_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_group_id_club_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."club_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_removals_user_id_index" ON "group_removals" USING btree ("user_id");--> statement-breakpoint
-- A gift starts where the paid time ends, and no longer hides the plan that it waits behind.
UPDATE "memberships" SET "granted_from" = least("granted_until", greatest("joined_at",
	(SELECT max("expires_at") FROM "subscriptions" WHERE "user_id" = "memberships"."user_id"))),
	"plan" = (SELECT "plan" FROM "subscriptions" WHERE "user_id" = "memberships"."user_id" ORDER BY "expires_at" DESC LIMIT 1)
WHERE "granted_until" IS NOT NULL;--> statement-breakpoint
UPDATE "memberships" SET "review_at" = "granted_from" WHERE "plan" IS NOT NULL AND "review_at" > "granted_from";--> statement-breakpoint
-- Those who have already moved leave their old city's channel.
DELETE FROM "thread_members" USING "city_channels", "users"
WHERE "city_channels"."thread_id" = "thread_members"."thread_id" AND "users"."id" = "thread_members"."user_id"
	AND "users"."city_id" <> "city_channels"."city_id";
