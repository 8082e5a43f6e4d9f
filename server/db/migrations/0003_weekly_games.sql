CREATE TABLE "americano_players" (
	"id" uuid PRIMARY KEY NOT NULL,
	"americano_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"added_by_id" uuid NOT NULL,
	"has_left" boolean NOT NULL,
	CONSTRAINT "americano_players_in_order" UNIQUE("americano_id","position"),
	CONSTRAINT "americano_players_once" UNIQUE("user_id","americano_id")
);
--> statement-breakpoint
CREATE TABLE "americanos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"starter_id" uuid NOT NULL,
	"game_id" uuid,
	"pool" text NOT NULL,
	"sport" text NOT NULL,
	"format" text NOT NULL,
	"point_total" smallint NOT NULL,
	"courts" smallint NOT NULL,
	"round_count" smallint NOT NULL,
	"rounds" jsonb NOT NULL,
	"is_cut_short" boolean NOT NULL,
	"public_slug" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "americanos_by_link" UNIQUE("public_slug")
);
--> statement-breakpoint
CREATE TABLE "game_guests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"invite_id" uuid NOT NULL,
	"name" text NOT NULL,
	"added_by_id" uuid NOT NULL,
	"is_regular" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "regulars" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "regulars_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "turned_away" (
	"user_id" uuid NOT NULL,
	"game_id" uuid NOT NULL,
	"invite_id" uuid,
	CONSTRAINT "turned_away_user_id_game_id_pk" PRIMARY KEY("user_id","game_id")
);
--> statement-breakpoint
CREATE TABLE "weekly_games" (
	"id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"time" text NOT NULL,
	"court_id" uuid,
	"places" integer NOT NULL,
	"empty_weeks" integer DEFAULT 0 NOT NULL,
	"skipped_days" date[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
DROP INDEX "thread_members_to_remind";--> statement-breakpoint
DROP INDEX "invites_open";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reader_ids" uuid[];--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "is_of_game" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "note_by_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "is_group" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "admission" text DEFAULT 'anyone' NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "gender_rule" text DEFAULT 'any' NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "series_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "has_next_date" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "seats" ADD COLUMN "turn" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "mirror_sessions" ADD COLUMN "trouble_ms" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "only_connections_see_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "only_connections_see_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "americano_players" ADD CONSTRAINT "americano_players_americano_id_americanos_id_fk" FOREIGN KEY ("americano_id") REFERENCES "public"."americanos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "americano_players" ADD CONSTRAINT "americano_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "americano_players" ADD CONSTRAINT "americano_players_added_by_id_users_id_fk" FOREIGN KEY ("added_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "americanos" ADD CONSTRAINT "americanos_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "americanos" ADD CONSTRAINT "americanos_game_id_invites_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."invites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_guests" ADD CONSTRAINT "game_guests_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_guests" ADD CONSTRAINT "game_guests_added_by_id_users_id_fk" FOREIGN KEY ("added_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "regulars" ADD CONSTRAINT "regulars_game_id_weekly_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."weekly_games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "regulars" ADD CONSTRAINT "regulars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turned_away" ADD CONSTRAINT "turned_away_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turned_away" ADD CONSTRAINT "turned_away_game_id_invites_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turned_away" ADD CONSTRAINT "turned_away_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_games" ADD CONSTRAINT "weekly_games_id_invites_id_fk" FOREIGN KEY ("id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_games" ADD CONSTRAINT "weekly_games_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "americano_players_added_by" ON "americano_players" USING btree ("added_by_id");--> statement-breakpoint
CREATE INDEX "americanos_of_starter" ON "americanos" USING btree ("starter_id");--> statement-breakpoint
CREATE INDEX "americanos_of_game" ON "americanos" USING btree ("game_id") WHERE game_id is not null;--> statement-breakpoint
CREATE INDEX "game_guests_invite_id_index" ON "game_guests" USING btree ("invite_id");--> statement-breakpoint
CREATE INDEX "game_guests_added_by_id_index" ON "game_guests" USING btree ("added_by_id");--> statement-breakpoint
CREATE INDEX "regulars_user_id_index" ON "regulars" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_note_by_id_users_id_fk" FOREIGN KEY ("note_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_of_series" ON "invites" USING btree ("series_id","starts_at") WHERE series_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "invites_latest_date" ON "invites" USING btree ("series_id") WHERE series_id is not null and not has_next_date;--> statement-breakpoint
CREATE INDEX "invites_noted_by" ON "invites" USING btree ("note_by_id") WHERE note_by_id is not null;--> statement-breakpoint
CREATE INDEX "seats_to_ask_again" ON "seats" USING btree ("starts_at") WHERE seats.answer = 'asked' and not seats.is_reminded;--> statement-breakpoint
CREATE INDEX "listings_by_gender" ON "listings" USING btree ("city_id","pool","sport","gender","search_name","user_id","level") WHERE is_findable and gender is not null;--> statement-breakpoint
CREATE INDEX "listings_by_town_and_gender" ON "listings" USING btree ("town_id","pool","sport","gender","search_name","user_id","level") WHERE is_findable and gender is not null;--> statement-breakpoint
CREATE INDEX "thread_members_to_remind" ON "thread_members" USING btree ("last_at") WHERE thread_members.last_number > read_number and not is_reminded;--> statement-breakpoint
CREATE INDEX "invites_open" ON "invites" USING btree ("city_id","pool","starts_at","id","sport") WHERE invites.places_left > 0 and not invites.is_cancelled and invites.admission <> 'invited';