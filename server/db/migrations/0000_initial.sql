CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" text NOT NULL,
	"address" text NOT NULL,
	"user_id" uuid,
	"sign_up" jsonb,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"photo_id" uuid,
	"email" text,
	"phone" text,
	"password_hash" text,
	"birth_date" date NOT NULL,
	"pool" text NOT NULL,
	"city_id" integer NOT NULL,
	"sports" text[] NOT NULL,
	"needs_first_run" boolean DEFAULT false NOT NULL,
	"guardian_email" text,
	"guardian_id" uuid,
	"guardian_status" text,
	"band_review_on" date,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"only_connections_message" boolean DEFAULT false NOT NULL,
	"wants_notice_mail" boolean DEFAULT true NOT NULL,
	"is_operator" boolean DEFAULT false NOT NULL,
	"member_until" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"age_mismatch_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"standing" text GENERATED ALWAYS AS (case
  when deleted_at is not null then 'deleted'
  when suspended_at is not null then 'suspended'
  when pool = 'youth' and guardian_status = 'revoked' then 'revoked'
  when age_mismatch_at is not null then 'age_mismatch'
  when pool = 'youth' and guardian_status is distinct from 'approved' then 'awaiting_guardian'
  else 'active' end) STORED NOT NULL,
	"is_findable" boolean GENERATED ALWAYS AS (case
  when deleted_at is not null then 'deleted'
  when suspended_at is not null then 'suspended'
  when pool = 'youth' and guardian_status = 'revoked' then 'revoked'
  when age_mismatch_at is not null then 'age_mismatch'
  when pool = 'youth' and guardian_status is distinct from 'approved' then 'awaiting_guardian'
  else 'active' end = 'active' and not is_hidden) STORED NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_listing_key" UNIQUE("id","city_id","pool","is_findable","member_until","search_name")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"invite_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","number")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"read_number" integer DEFAULT 0 NOT NULL,
	"is_reminded" boolean DEFAULT false NOT NULL,
	"other_id" uuid,
	"last_number" integer,
	"last_at" timestamp (3) with time zone,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pair_key" text,
	"pool" text NOT NULL,
	"last_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_pair" UNIQUE("pair_key")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"country" text NOT NULL,
	"country_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"area_words" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_names" (
	"spelling" text COLLATE "C" NOT NULL,
	"weight" integer NOT NULL,
	"city_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brand_perks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brand" text NOT NULL,
	"offer" text NOT NULL,
	"details" text NOT NULL,
	"code" text NOT NULL,
	"website" text NOT NULL,
	"last_day" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_channels" (
	"city_id" integer PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	CONSTRAINT "city_channels_thread" UNIQUE("thread_id")
);
--> statement-breakpoint
CREATE TABLE "club_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city_id" integer NOT NULL,
	"title" text NOT NULL,
	"about" text NOT NULL,
	"venue" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"places" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "club_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"city_id" integer NOT NULL,
	"host_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"about" text NOT NULL,
	CONSTRAINT "club_groups_by_name" UNIQUE("city_id","search_name")
);
--> statement-breakpoint
CREATE TABLE "event_guests" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_guests_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "health_days" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"steps" integer NOT NULL,
	"sleep_minutes" integer NOT NULL,
	"workouts" jsonb NOT NULL,
	"consent_id" uuid NOT NULL,
	CONSTRAINT "health_days_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "health_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"consent_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"store_name" text NOT NULL,
	"connected_at" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "memberships_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"card_code" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"granted_until" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"plan" text,
	"announced" text DEFAULT 'active' NOT NULL,
	"review_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_cardCode_unique" UNIQUE("card_code")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"subscription_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	"proof" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"city_id" integer NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "court_photos" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"court_id" uuid,
	"position" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"manager_id" uuid NOT NULL,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"search_words" text COLLATE "C" NOT NULL,
	"about" text NOT NULL,
	"sports" text[] NOT NULL,
	"surfaces" text[] NOT NULL,
	"is_covered" boolean NOT NULL,
	"is_lit" boolean NOT NULL,
	"city_id" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"contact" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	"price" jsonb,
	"offer" jsonb,
	"is_partner" boolean NOT NULL,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rating_count" integer GENERATED ALWAYS AS (star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5]) STORED NOT NULL,
	"rating_average" double precision GENERATED ALWAYS AS ((star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4] + 5 * star_counts[5])::float8 / greatest(star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5], 1)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"court_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"is_nameless" boolean NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"was_answered" boolean DEFAULT false NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_one_each" UNIQUE("author_id","court_id")
);
--> statement-breakpoint
CREATE TABLE "age_checks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lower_bound" smallint,
	"upper_bound" smallint,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "child_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"child_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "child_requests_one_each" UNIQUE("child_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "box_openings" (
	"user_id" uuid NOT NULL,
	"box" text NOT NULL,
	"shown_up_to" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "box_openings_user_id_box_pk" PRIMARY KEY("user_id","box")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"host_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"city_id" integer NOT NULL,
	"pool" text NOT NULL,
	"court_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"min_level" real,
	"max_level" real,
	"places_left" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"invite_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"side" text NOT NULL,
	"answer" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"box" text NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"is_seen" boolean NOT NULL,
	"is_reminded" boolean DEFAULT false NOT NULL,
	"is_score_skipped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "seats_invite_id_user_id_pk" PRIMARY KEY("invite_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "match_logs" (
	"user_id" uuid NOT NULL,
	"log_id" uuid NOT NULL,
	"match_id" uuid NOT NULL,
	"has_joined" boolean NOT NULL,
	CONSTRAINT "match_logs_user_id_log_id_pk" PRIMARY KEY("user_id","log_id")
);
--> statement-breakpoint
CREATE TABLE "match_players" (
	"match_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"side" text NOT NULL,
	"opponent_ids" uuid[] NOT NULL,
	"sport" text NOT NULL,
	"played_on" date NOT NULL,
	"logged_at" timestamp (3) with time zone NOT NULL,
	"has_won" boolean,
	"is_awaited" boolean NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "match_players_match_id_user_id_pk" PRIMARY KEY("match_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pool" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"city_id" integer NOT NULL,
	"played_on" date NOT NULL,
	"court_id" uuid,
	"line_up" jsonb NOT NULL,
	"score" jsonb NOT NULL,
	"format" text NOT NULL,
	"is_friendly" boolean NOT NULL,
	"is_rematch" boolean NOT NULL,
	"identity" text NOT NULL,
	"fixture_id" uuid,
	"event" jsonb,
	"reporter_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"status" text NOT NULL,
	"dispute_reason" text,
	"strength_shifts" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "matches_fixtureId_unique" UNIQUE("fixture_id")
);
--> statement-breakpoint
CREATE TABLE "strengths" (
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"mu" double precision NOT NULL,
	"sigma" double precision NOT NULL,
	"matches" integer NOT NULL,
	CONSTRAINT "strengths_user_id_sport_pk" PRIMARY KEY("user_id","sport")
);
--> statement-breakpoint
CREATE TABLE "win_records" (
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"played" integer NOT NULL,
	"won" integer NOT NULL,
	"streak" integer NOT NULL,
	"best_streak" integer NOT NULL,
	CONSTRAINT "win_records_user_id_sport_pk" PRIMARY KEY("user_id","sport")
);
--> statement-breakpoint
CREATE TABLE "mirror_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"strokes" jsonb NOT NULL,
	"counts" jsonb NOT NULL,
	"had_microphone" boolean NOT NULL,
	"mic_gaps" integer NOT NULL,
	CONSTRAINT "mirror_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"wording" text NOT NULL,
	"when" jsonb,
	"link" text NOT NULL,
	"is_reminder" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"is_mail_settled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"small" "bytea" NOT NULL,
	"medium" "bytea" NOT NULL,
	"large" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"level" real NOT NULL,
	"style" text NOT NULL,
	"pace" text NOT NULL,
	"week" bit(168) NOT NULL,
	"goals" text[] NOT NULL,
	"city_id" integer NOT NULL,
	"pool" text NOT NULL,
	"is_findable" boolean NOT NULL,
	"member_until" timestamp (3) with time zone NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"name_words" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(replace(ltrim(
  regexp_replace(search_name, '(([^ ])[^ ]?)[^ ]*', '_\2 _\1 _\&', 'g')
    || case when member_until > 'epoch' then ' _+' else '' end),
  '_', city_id::text || '_'), ' '))) STORED,
	"free_hours" integer[] GENERATED ALWAYS AS (array_positions(string_to_array(week::text, null), '1')) STORED,
	"free_days" integer GENERATED ALWAYS AS (1 * (bit_count(substring(week from 1 for 24)) > 0)::int + 2 * (bit_count(substring(week from 25 for 24)) > 0)::int + 4 * (bit_count(substring(week from 49 for 24)) > 0)::int + 8 * (bit_count(substring(week from 73 for 24)) > 0)::int + 16 * (bit_count(substring(week from 97 for 24)) > 0)::int + 32 * (bit_count(substring(week from 121 for 24)) > 0)::int + 64 * (bit_count(substring(week from 145 for 24)) > 0)::int) STORED,
	"bucket" text COLLATE "C" GENERATED ALWAYS AS (city_id::text || ' ' || pool || ' ' || sport || ' ' || (2 * level)::int::text || ' ' || style || ' ' || pace) STORED,
	CONSTRAINT "listings_user_id_sport_pk" PRIMARY KEY("user_id","sport")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"style" text,
	"pace" text,
	"availability" jsonb NOT NULL,
	"goals" text[] NOT NULL,
	"about" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"match_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"pool" text NOT NULL,
	"points" integer NOT NULL,
	"won_on" date,
	"own_class" integer NOT NULL,
	"opposing_class" integer NOT NULL,
	"total_after" integer NOT NULL,
	"position_before" integer,
	"position_after" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rank_entries" (
	"user_id" uuid NOT NULL,
	"pool" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"city_id" integer NOT NULL,
	"band" text,
	"band_ends_at" timestamp (3) with time zone,
	"points" integer NOT NULL,
	"last_win_on" date NOT NULL,
	"seniority" bigint NOT NULL,
	CONSTRAINT "rank_entries_user_id_pool_sport_discipline_pk" PRIMARY KEY("user_id","pool","sport","discipline")
);
--> statement-breakpoint
CREATE TABLE "rank_tallies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rank_tallies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_id" integer NOT NULL,
	"band" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"points" integer NOT NULL,
	"players" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appeals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"answer" text
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"operator_id" uuid,
	"wording" text NOT NULL,
	"user_id" uuid,
	"subject_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"accused_id" uuid,
	"excerpt" text NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"concerns_youth" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"is_accepted" boolean NOT NULL,
	"seed" smallint,
	"withdrawal_order" smallint,
	"is_champion" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entry_players" (
	"entry_id" uuid NOT NULL,
	"seat" smallint NOT NULL,
	"tournament_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"has_agreed" boolean NOT NULL,
	CONSTRAINT "entry_players_entry_id_seat_pk" PRIMARY KEY("entry_id","seat"),
	CONSTRAINT "entry_players_once" UNIQUE("user_id","tournament_id")
);
--> statement-breakpoint
CREATE TABLE "fixtures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"no" smallint NOT NULL,
	"result" jsonb,
	"version" integer DEFAULT 0 NOT NULL,
	"played_on" date,
	"court" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone,
	CONSTRAINT "fixtures_in_plan" UNIQUE("tournament_id","no")
);
--> statement-breakpoint
CREATE TABLE "league_price" (
	"is_current" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"price" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organiser_id" uuid NOT NULL,
	"city_id" integer NOT NULL,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"about" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"age_band" text NOT NULL,
	"pool" text GENERATED ALWAYS AS (case when age_band = 'adult' then 'adult' else 'youth' end) STORED NOT NULL,
	"start_day" date NOT NULL,
	"end_day" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"venue" text NOT NULL,
	"court_id" uuid,
	"fee" jsonb,
	"min_level" real NOT NULL,
	"max_level" real NOT NULL,
	"places" smallint NOT NULL,
	"entrant_count" smallint DEFAULT 0 NOT NULL,
	"contact" jsonb NOT NULL,
	"format" text NOT NULL,
	"group_size" smallint NOT NULL,
	"advancing" smallint NOT NULL,
	"is_twice_round" boolean NOT NULL,
	"has_third_place" boolean NOT NULL,
	"days_per_round" smallint NOT NULL,
	"set_format" text NOT NULL,
	"seeding" text NOT NULL,
	"players_enter_results" boolean NOT NULL,
	"is_partner" boolean NOT NULL,
	"has_early_access" boolean NOT NULL,
	"plan" jsonb,
	"round_days" text[] DEFAULT '{}' NOT NULL,
	"is_cut_short" boolean DEFAULT false NOT NULL,
	"public_slug" text,
	"league_fee" jsonb,
	"league_fee_paid_at" timestamp (3) with time zone,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "tournaments_publicSlug_unique" UNIQUE("public_slug")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"status" text NOT NULL,
	"seen_by_to" boolean DEFAULT false NOT NULL,
	"answer_seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"from_name" text COLLATE "C" DEFAULT '' NOT NULL,
	"to_name" text COLLATE "C" DEFAULT '' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_guardian_id_users_id_fk" FOREIGN KEY ("guardian_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_channels" ADD CONSTRAINT "city_channels_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_channels" ADD CONSTRAINT "city_channels_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_events" ADD CONSTRAINT "club_events_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_groups" ADD CONSTRAINT "club_groups_id_threads_id_fk" FOREIGN KEY ("id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_groups" ADD CONSTRAINT "club_groups_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_groups" ADD CONSTRAINT "club_groups_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_guests" ADD CONSTRAINT "event_guests_event_id_club_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."club_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_guests" ADD CONSTRAINT "event_guests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_days" ADD CONSTRAINT "health_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_links" ADD CONSTRAINT "health_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "court_photos" ADD CONSTRAINT "court_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "court_photos" ADD CONSTRAINT "court_photos_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "age_checks" ADD CONSTRAINT "age_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_requests" ADD CONSTRAINT "child_requests_child_id_users_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "box_openings" ADD CONSTRAINT "box_openings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_logs" ADD CONSTRAINT "match_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_logs" ADD CONSTRAINT "match_logs_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_players" ADD CONSTRAINT "match_players_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_players" ADD CONSTRAINT "match_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strengths" ADD CONSTRAINT "strengths_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "win_records" ADD CONSTRAINT "win_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mirror_sessions" ADD CONSTRAINT "mirror_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_follow_user" FOREIGN KEY ("user_id","city_id","pool","is_findable","member_until","search_name") REFERENCES "public"."users"("id","city_id","pool","is_findable","member_until","search_name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_entries" ADD CONSTRAINT "rank_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appeals" ADD CONSTRAINT "appeals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_users_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_players" ADD CONSTRAINT "entry_players_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_players" ADD CONSTRAINT "entry_players_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_players" ADD CONSTRAINT "entry_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixtures" ADD CONSTRAINT "fixtures_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "throttles_resets_at_index" ON "throttles" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "users_guardian_id_index" ON "users" USING btree ("guardian_id") WHERE guardian_id is not null;--> statement-breakpoint
CREATE INDEX "users_awaiting_guardian" ON "users" USING btree (regexp_replace(guardian_email, '[+][^@]*@', '@')) WHERE guardian_status = 'pending';--> statement-breakpoint
CREATE INDEX "users_growing_up" ON "users" USING btree ("band_review_on") WHERE pool = 'youth' and deleted_at is null;--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "thread_members_latest" ON "thread_members" USING btree ("user_id","last_at","thread_id");--> statement-breakpoint
CREATE INDEX "thread_members_unread" ON "thread_members" USING btree ("user_id") WHERE last_number > read_number;--> statement-breakpoint
CREATE INDEX "thread_members_to_remind" ON "thread_members" USING btree ("last_at") WHERE last_number > read_number and not is_reminded;--> statement-breakpoint
CREATE INDEX "cities_lat_lng_index" ON "cities" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "city_names_spelling_weight_city_id_index" ON "city_names" USING btree ("spelling","weight","city_id");--> statement-breakpoint
CREATE INDEX "brand_perks_created_at_id_index" ON "brand_perks" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "club_events_starts_at_id_index" ON "club_events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "club_groups_host_id_index" ON "club_groups" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "event_guests_user_id_index" ON "event_guests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_review_at_index" ON "memberships" USING btree ("review_at") WHERE review_at is not null;--> statement-breakpoint
CREATE INDEX "memberships_granted_until_user_id_index" ON "memberships" USING btree ("granted_until","user_id") WHERE granted_until is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trips_user_id_index" ON "trips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trips_city_id_first_day_id_index" ON "trips" USING btree ("city_id","first_day","id");--> statement-breakpoint
CREATE INDEX "trips_ends_at_index" ON "trips" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "court_photos_court_id_position_photo_id_index" ON "court_photos" USING btree ("court_id","position","photo_id");--> statement-breakpoint
CREATE INDEX "courts_by_rating" ON "courts" USING btree ("city_id","rating_average","rating_count","id") WHERE courts.status = 'published';--> statement-breakpoint
CREATE INDEX "courts_in_city" ON "courts" USING btree ("city_id","lat","lng","id") WHERE courts.status = 'published';--> statement-breakpoint
CREATE INDEX "courts_lat_lng_index" ON "courts" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "courts_manager_id_index" ON "courts" USING btree ("manager_id");--> statement-breakpoint
CREATE INDEX "reviews_court_id_written_at_id_index" ON "reviews" USING btree ("court_id","written_at","id");--> statement-breakpoint
CREATE INDEX "invites_open" ON "invites" USING btree ("city_id","pool","starts_at","id","sport") WHERE invites.places_left > 0 and not invites.is_cancelled;--> statement-breakpoint
CREATE INDEX "invites_host_id_starts_at_index" ON "invites" USING btree ("host_id","starts_at");--> statement-breakpoint
CREATE INDEX "seats_schedule" ON "seats" USING btree ("user_id","starts_at");--> statement-breakpoint
CREATE INDEX "seats_listed" ON "seats" USING btree ("user_id","box","listed_at","invite_id");--> statement-breakpoint
CREATE INDEX "seats_to_remind" ON "seats" USING btree ("starts_at") WHERE seats.answer = 'accepted' and not seats.is_reminded;--> statement-breakpoint
CREATE INDEX "match_logs_match_id_index" ON "match_logs" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "match_players_history" ON "match_players" USING btree ("user_id","played_on","logged_at","match_id","sport","has_won","is_withdrawn","opponent_ids");--> statement-breakpoint
CREATE INDEX "match_players_awaited" ON "match_players" USING btree ("user_id") WHERE is_awaited;--> statement-breakpoint
CREATE INDEX "matches_identity_index" ON "matches" USING btree ("identity");--> statement-breakpoint
CREATE INDEX "matches_city_id_played_on_index" ON "matches" USING btree ("city_id","played_on");--> statement-breakpoint
CREATE INDEX "matches_expires_at_index" ON "matches" USING btree ("expires_at") WHERE matches.status in ('pending', 'disputed');--> statement-breakpoint
CREATE INDEX "mirror_sessions_user_id_started_at_id_index" ON "mirror_sessions" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "notices_listed" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unseen" ON "notices" USING btree ("user_id","created_at","id") WHERE notices.seen_at is null;--> statement-breakpoint
CREATE INDEX "notices_to_mail" ON "notices" USING btree ("created_at") WHERE notices.seen_at is null and not notices.is_mail_settled;--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "listings_radar" ON "listings" USING btree ("bucket","free_days","user_id","pool","level","week") WHERE is_findable;--> statement-breakpoint
CREATE INDEX "listings_by_name" ON "listings" USING btree ("city_id","pool","sport","search_name","user_id","level") WHERE is_findable;--> statement-breakpoint
CREATE INDEX "listings_by_level" ON "listings" USING btree ("city_id","pool","sport","level") WHERE is_findable;--> statement-breakpoint
CREATE INDEX "listings_of_members" ON "listings" USING btree ("city_id","pool","sport","search_name","user_id","level") WHERE is_findable and listings.member_until > 'epoch';--> statement-breakpoint
CREATE INDEX "listings_name_words" ON "listings" USING gin ("name_words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "listings_free_hours" ON "listings" USING gin ("free_hours") WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once" ON "ledger" USING btree ("match_id","version","user_id","kind");--> statement-breakpoint
CREATE INDEX "ledger_of_player" ON "ledger" USING btree ("user_id","pool","sport","discipline","created_at","id","points","total_after");--> statement-breakpoint
CREATE INDEX "rank_entries_order" ON "rank_entries" USING btree ("city_id","band","sport","discipline","points","last_win_on","seniority","user_id");--> statement-breakpoint
CREATE INDEX "rank_entries_band_ends_at_index" ON "rank_entries" USING btree ("band_ends_at") WHERE band_ends_at is not null;--> statement-breakpoint
CREATE INDEX "rank_tallies_order" ON "rank_tallies" USING btree ("city_id","band","sport","discipline","points");--> statement-breakpoint
CREATE INDEX "appeals_user_id_sent_at_index" ON "appeals" USING btree ("user_id","sent_at");--> statement-breakpoint
CREATE UNIQUE INDEX "appeals_one_open" ON "appeals" USING btree ("user_id") WHERE answer is null;--> statement-breakpoint
CREATE INDEX "appeals_queue" ON "appeals" USING btree ("sent_at","id") WHERE answer is null;--> statement-breakpoint
CREATE INDEX "operator_actions_user_id_index" ON "operator_actions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "operator_actions_operator_id_index" ON "operator_actions" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_accused_id_index" ON "reports" USING btree ("accused_id");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ((not concerns_youth),"created_at","id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "entries_tournament_id_position_index" ON "entries" USING btree ("tournament_id","position");--> statement-breakpoint
CREATE INDEX "entry_players_tournament_id_index" ON "entry_players" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "tournaments_in_city" ON "tournaments" USING btree ("city_id","pool","status","start_day","id");--> statement-breakpoint
CREATE INDEX "tournaments_of_organiser" ON "tournaments" USING btree ("organiser_id","start_day","id");--> statement-breakpoint
CREATE INDEX "tournaments_with_fee" ON "tournaments" USING btree ("published_at","id") WHERE league_fee is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_pair" ON "connections" USING btree (least(from_id, to_id),greatest(from_id, to_id));--> statement-breakpoint
CREATE INDEX "connections_sent" ON "connections" USING btree ("from_id",coalesce(connections.answered_at, connections.created_at),"id");--> statement-breakpoint
CREATE INDEX "connections_received" ON "connections" USING btree ("to_id","created_at","id");--> statement-breakpoint
CREATE INDEX "connections_accepted" ON "connections" USING btree ("to_id",coalesce(connections.answered_at, connections.created_at),"id") WHERE status = 'accepted';