CREATE TABLE "unsubscribe_key" (
	"secret" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
INSERT INTO "unsubscribe_key" VALUES (gen_random_uuid()::text || gen_random_uuid()::text);--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "code_hashes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "challenges" SET "code_hashes" = ARRAY["code_hash"] WHERE "code_hash" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "challenges" DROP COLUMN "code_hash";--> statement-breakpoint
ALTER TABLE "appeals" ADD COLUMN "answered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "asked_guardian_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_asked_guardian_id_users_id_fk" FOREIGN KEY ("asked_guardian_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_asked_guardian_id_index" ON "users" USING btree ("asked_guardian_id") WHERE asked_guardian_id is not null;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_guardian_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_former_guardian_id_users_id_fk" FOREIGN KEY ("former_guardian_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_former_guardian_id_index" ON "users" USING btree ("former_guardian_id") WHERE former_guardian_id is not null;--> statement-breakpoint
DROP FUNCTION IF EXISTS pause_or_resume_courts CASCADE;--> statement-breakpoint
CREATE TABLE "former_addresses" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "former_addresses_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"address" text NOT NULL,
	"token_hashes" text[] DEFAULT '{}' NOT NULL,
	"left_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "former_addresses" ADD CONSTRAINT "former_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_addresses_user_id_index" ON "former_addresses" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "challenges" ALTER COLUMN "language" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "kept_place" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "fixtures" ADD COLUMN "planned_on" date;--> statement-breakpoint
-- Finished events and knockouts under way were played with the withdrawn in their places.
UPDATE "entries" SET "kept_place" = true FROM "tournaments"
WHERE "tournaments"."id" = "entries"."tournament_id" AND "withdrawal_order" IS NOT NULL
  AND ("tournaments"."status" = 'finished' OR EXISTS (
    SELECT FROM "fixtures" WHERE "fixtures"."tournament_id" = "tournaments"."id" AND "result" IS NOT NULL
      AND "plan"->'fixtures'->("no"::integer)->>'stage' <> 'group'));--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "proposed_starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "proposed_court_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "fixture_id" uuid;--> statement-breakpoint
ALTER TABLE "seats" ADD COLUMN "wants_move" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "calendar_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "calendar_addresses_secret_unique" UNIQUE("secret")
);--> statement-breakpoint
CREATE TABLE "fixture_reminders" (
	"fixture_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fixture_reminders_fixture_id_entry_id_starts_at_pk" PRIMARY KEY("fixture_id","entry_id","starts_at")
);--> statement-breakpoint
CREATE TABLE "skipped_fixtures" (
	"user_id" uuid NOT NULL,
	"fixture_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "skipped_fixtures_fixture_id_user_id_starts_at_pk" PRIMARY KEY("fixture_id","user_id","starts_at")
);--> statement-breakpoint
ALTER TABLE "skipped_fixtures" ADD CONSTRAINT "skipped_fixtures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_fixtures" ADD CONSTRAINT "skipped_fixtures_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_proposed_court_id_courts_id_fk" FOREIGN KEY ("proposed_court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_addresses" ADD CONSTRAINT "calendar_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixture_reminders" ADD CONSTRAINT "fixture_reminders_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_of_fixture" ON "invites" USING btree ("fixture_id") WHERE fixture_id is not null;--> statement-breakpoint
CREATE INDEX "fixtures_booked" ON "fixtures" USING btree ("starts_at") WHERE starts_at is not null;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "organiser_id" uuid;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "logged" jsonb;--> statement-breakpoint
ALTER TABLE "matches" ADD COLUMN "confirmed_by_id" uuid;--> statement-breakpoint
ALTER TABLE "matches" DROP COLUMN "identity";--> statement-breakpoint
CREATE INDEX "matches_struck_out" ON "matches" USING btree ("fixture_id") WHERE status = 'void';--> statement-breakpoint
CREATE INDEX "matches_invite_id_index" ON "matches" USING btree ("invite_id") WHERE invite_id is not null;--> statement-breakpoint
UPDATE "matches" SET "organiser_id" = tournaments.organiser_id
FROM fixtures JOIN tournaments ON tournaments.id = fixtures.tournament_id WHERE fixtures.id = "matches"."fixture_id";--> statement-breakpoint
UPDATE "matches" SET "logged" = jsonb_build_object('reporterId', match_logs.user_id, 'lineUp', line_up, 'score', score,
  'format', format, 'isFriendly', is_friendly, 'playedOn', played_on, 'wasConfirmed', status = 'confirmed')
FROM match_logs WHERE match_logs.match_id = "matches"."id" AND NOT has_joined AND "organiser_id" IS NOT NULL;--> statement-breakpoint
-- A match is the result of the latest plan of its day and sport that two of its players had begun.
-- Where only an event entered it, they must be opponents: partners' plans are other matches.
UPDATE "matches" SET "invite_id" = planned.invite_id
FROM (
  SELECT DISTINCT ON (line.match_id) line.match_id, invites.id AS invite_id
  FROM invites
  JOIN cities ON cities.id = invites.city_id
  JOIN seats ON seats.invite_id = invites.id AND seats.answer = 'accepted'
  JOIN match_players line ON line.user_id = seats.user_id AND line.sport = invites.sport
    AND line.played_on = (invites.starts_at AT TIME ZONE cities.time_zone)::date AND line.logged_at >= invites.starts_at
  WHERE NOT invites.is_cancelled
  GROUP BY line.match_id, invites.id HAVING count(*) > 1
    AND (count(DISTINCT line.side) = 2 OR EXISTS (SELECT FROM match_logs WHERE match_logs.match_id = line.match_id))
  ORDER BY line.match_id, invites.starts_at DESC
) planned
WHERE planned.match_id = "matches"."id";--> statement-breakpoint
UPDATE "matches" SET "city_id" = invites.city_id FROM invites
WHERE invites.id = "matches"."invite_id" AND "matches"."fixture_id" IS NULL AND "matches"."city_id" <> invites.city_id;--> statement-breakpoint
UPDATE "matches" SET "city_id" = courts.city_id FROM courts
WHERE courts.id = "matches"."court_id" AND "fixture_id" IS NULL AND "matches"."city_id" <> courts.city_id;--> statement-breakpoint
-- A disputed result of an event waits for its organiser.
UPDATE "match_players" SET "is_awaited" = false FROM "matches"
WHERE "matches"."id" = "match_id" AND "is_awaited" AND "status" = 'disputed' AND "organiser_id" IS NOT NULL;--> statement-breakpoint
-- Notes that someone else's withdrawal had hidden come back.
UPDATE "match_players" SET "is_withdrawn" = false FROM "matches"
WHERE "matches"."id" = "match_id" AND "is_withdrawn" AND "note" <> '' AND ("user_id" <> "reporter_id" OR "event" IS NOT NULL);--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "played_on" date;--> statement-breakpoint
UPDATE "ledger" SET "played_on" = coalesce(
  (SELECT "played_on" FROM "matches" WHERE "matches"."id" = "match_id"), "won_on", "created_at"::date
);--> statement-breakpoint
ALTER TABLE "ledger" ALTER COLUMN "played_on" SET NOT NULL;--> statement-breakpoint
DROP INDEX "ledger_of_player";--> statement-breakpoint
CREATE INDEX "ledger_of_player" ON "ledger" USING btree ("user_id","pool","sport","discipline","played_on","id","points");--> statement-breakpoint
ALTER TABLE "matches" DROP COLUMN "strength_shifts";--> statement-breakpoint
ALTER TABLE "strengths" ADD COLUMN "opponents" integer DEFAULT 0 NOT NULL, ADD COLUMN "last_day" date DEFAULT '1900-01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE "strengths" ALTER COLUMN "opponents" DROP DEFAULT, ALTER COLUMN "last_day" DROP DEFAULT;--> statement-breakpoint
CREATE TABLE "stale_levels" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL
);--> statement-breakpoint
ALTER TABLE "stale_levels" ADD CONSTRAINT "stale_levels_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Each level stays as it is until the server has measured it again.
INSERT INTO "stale_levels" ("user_id", "sport") SELECT "user_id", "sport" FROM "strengths";--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "former_levels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "rank_tallies" ADD COLUMN "season" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
DROP INDEX "rank_tallies_order";--> statement-breakpoint
CREATE INDEX "rank_tallies_order" ON "rank_tallies" USING btree ("city_id","band","sport","discipline","season","points");--> statement-breakpoint
ALTER TABLE "rank_entries" ADD COLUMN "season" integer DEFAULT 0 NOT NULL, ADD COLUMN "won" integer DEFAULT 0 NOT NULL, ADD COLUMN "lost" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "rank_entries" DROP COLUMN "band_ends_at";--> statement-breakpoint
DROP INDEX "rank_entries_order";--> statement-breakpoint
UPDATE "rank_entries" SET "won" = results.won, "lost" = results.lost
FROM (
  SELECT user_id, pool, sport, discipline,
    sum(sign(points) * (won_on IS NOT NULL)::int) AS won, sum(sign(points) * (won_on IS NULL)::int) AS lost
  FROM ledger GROUP BY user_id, pool, sport, discipline
) results
WHERE (results.user_id, results.pool, results.sport, results.discipline)
  = (rank_entries.user_id, rank_entries.pool, rank_entries.sport, rank_entries.discipline);--> statement-breakpoint
-- Someone who plays no sport keeps their points, in no ranking.
UPDATE "rank_entries" SET "band" = NULL WHERE "user_id" IN (SELECT "id" FROM "users" WHERE "sports" = '{}');--> statement-breakpoint
DROP FUNCTION IF EXISTS shift_rank_tally;--> statement-breakpoint
CREATE INDEX "rank_entries_order" ON "rank_entries" USING btree ("city_id","band","sport","discipline","season","points","last_win_on","seniority","user_id");--> statement-breakpoint
CREATE TABLE "season_entries" (
	"user_id" uuid NOT NULL,
	"pool" text NOT NULL,
	"sport" text NOT NULL,
	"discipline" text NOT NULL,
	"season" integer DEFAULT 0 NOT NULL,
	"city_id" integer NOT NULL,
	"band" text,
	"seniority" bigint NOT NULL,
	"points" integer NOT NULL,
	"won" integer DEFAULT 0 NOT NULL,
	"lost" integer DEFAULT 0 NOT NULL,
	"last_win_on" date NOT NULL,
	CONSTRAINT "season_entries_user_id_pool_sport_discipline_season_pk" PRIMARY KEY("user_id","pool","sport","discipline","season")
);--> statement-breakpoint
ALTER TABLE "season_entries" ADD CONSTRAINT "season_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
INSERT INTO "season_entries"
SELECT user_id, pool, sport, discipline, earned.season, city_id, band, seniority,
  sum(earned.points) FILTER (WHERE place <= 4), count(*) FILTER (WHERE has_won), count(*) FILTER (WHERE NOT has_won),
  coalesce(max(played_on) FILTER (WHERE has_won AND place <= 4), '1899-12-31')
FROM (
  SELECT user_id, pool, awards.sport, discipline, points, played_on, has_won, extract(year FROM played_on) AS season,
    row_number() OVER (
      PARTITION BY user_id, pool, awards.sport, discipline, extract(year FROM played_on), array(SELECT unnest(opponent_ids) ORDER BY 1)
      ORDER BY points DESC, played_on) AS place
  FROM (
    SELECT match_id, user_id, pool, sport, discipline, sum(points) AS points
    FROM ledger GROUP BY match_id, user_id, pool, sport, discipline HAVING sum(points) > 0
  ) awards JOIN match_players USING (match_id, user_id)
) earned JOIN rank_entries USING (user_id, pool, sport, discipline)
GROUP BY user_id, pool, sport, discipline, earned.season, city_id, band, seniority;--> statement-breakpoint
CREATE INDEX "season_entries_order" ON "season_entries" USING btree ("city_id","band","sport","discipline","season","points","last_win_on","seniority","user_id");--> statement-breakpoint
INSERT INTO "rank_tallies" ("city_id", "band", "sport", "discipline", "season", "points", "players")
SELECT city_id, band, sport, discipline, season, points, count(*) FROM season_entries
WHERE band IS NOT NULL GROUP BY city_id, band, sport, discipline, season, points;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "granted_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_guests" ADD COLUMN "is_released" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "health_days" DROP COLUMN "consent_id";--> statement-breakpoint
CREATE TABLE "group_removals" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "group_removals_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);--> statement-breakpoint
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
	AND "users"."city_id" <> "city_channels"."city_id";--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "kind" text, ADD COLUMN "values" jsonb DEFAULT '{}'::jsonb NOT NULL, ADD COLUMN "quotes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
-- Each stored sentence becomes its kind: first those that never varied, then those with values in them.
UPDATE "notices" SET "kind" = known.kind FROM (VALUES
  ('childSuspended', 'We suspended {name}’s account.'),
  ('childRestored', 'We lifted the suspension of {name}’s account.'),
  ('childOnHold', '{name}’s account is on hold: their phone’s store account gives another age. They can appeal in the app.'),
  ('childCameOfAge', '{name} is an adult now, and your access to their account has ended.'),
  ('childDeleted', 'The account of a child of yours was deleted.'),
  ('childHasNewChat', '{name} has a new chat.'),
  ('membershipEnded', 'Your Club membership has ended. Everything free stays free.'),
  ('courtRemoved', 'We took down a court that you listed.'),
  ('connectionRequested', '{name} wants to connect.'),
  ('connectionAccepted', 'You and {name} are now connected.'),
  ('messageUnread', '{name} sent you a message.'),
  ('inviteSent', '{name} invited you to play on {when}.'),
  ('inviteAccepted', '{name} accepted the match on {when}.'),
  ('inviteDeclined', '{name} declined the match on {when}.'),
  ('inviteCancelled', '{name} cancelled the match on {when}.'),
  ('playerJoined', '{name} joined the match on {when}.'),
  ('playerLeft', '{name} left the match on {when}.'),
  ('timeProposed', '{name} proposed another time: {when}.'),
  ('courtProposed', '{name} proposed another court for {when}.'),
  ('matchComing', 'Your match is coming up: {when}.'),
  ('reportClosed', 'Thank you for your report. We’ve looked into it.'),
  ('reportUpheld', 'Thank you for your report. We took down what you reported.'),
  ('messageRemoved', 'We removed a message of yours that broke our terms.'),
  ('replyRemoved', 'We removed your reply to a review, which broke our terms.'),
  ('eventRemoved', 'We removed an event of yours that broke our terms.'),
  ('groupRemoved', 'We removed a group of yours that broke our terms.'),
  ('resultSent', '{name} sent a result for you to confirm.'),
  ('resultSentAgain', '{name} sent a result again for you to confirm.'),
  ('resultConfirmed', '{name} confirmed your match.'),
  ('resultDisputed', '{name} disputed a result that you entered.'),
  ('resultStruckOut', 'One of your matches was struck out, and no longer counts.'),
  ('resultExpired', 'A match that you logged expired without a confirmation.'),
  ('resultSent', 'An organiser sent a result for you to confirm.'),
  ('resultSentAgain', 'An organiser sent a result again for you to confirm.'),
  ('childAsksForCourt', '{name} asks you to contact a court.'),
  ('childAsksForEvent', '{name} asks you to enter them in an event.'),
  ('courtReviewed', 'A player reviewed your court.'),
  ('reviewAnswered', 'A court’s manager replied to your review.'),
  ('reviewRemoved', 'We took down your review of a court.'),
  ('courtReceived', 'A court is now yours to manage. Add your contact to it.'),
  ('courtHandedOver', 'We handed a court that you listed to its manager.'),
  ('childAgreedToMeet', '{name} has agreed to meet someone for a match.'),
  ('membershipGivenWithoutLength', 'You’ve been given a Club membership.'),
  ('photoAndTextRemoved', 'We removed your photo and profile text, which broke our terms.')
) AS known (kind, sentence) WHERE "wording" = sentence;--> statement-breakpoint
WITH known (rank, kind, link, pattern, part_names) AS (VALUES
  (1, 'entryInvited', '/tournaments/%', '\{name\} invited you to play in (.*)\.', '{event}'),
  (2, 'entryRequested', '/tournaments/%', '\{name\} asked to join (.*)\.', '{event}'),
  (3, 'childEntryRequested', '/tournaments/%', '\{name\} asked to enter their child in (.*)\.', '{event}'),
  (4, 'entryAgreed', '/tournaments/%', '\{name\} agreed to play in (.*)\.', '{event}'),
  (5, 'fixtureBooked', '/tournaments/%', 'Your match in (.*): \{when\}(?:, (.*))?\.', '{event,court}'),
  (6, 'fixtureUntimed', '/tournaments/%', 'Your match in (.*): no time yet(?:, (.*))?\.', '{event,court}'),
  (7, 'roundMoved', '/tournaments/%', 'Round (\d+) of (.*) has a new date\.', '{round,event}'),
  (8, 'entryAccepted', '/tournaments/%', 'Your entry to (.*) was accepted\.', '{event}'),
  (9, 'entryDeclined', '/tournaments/%', 'Your entry to (.*) was declined\.', '{event}'),
  (10, 'entryRemoved', '/tournaments/%', 'Your entry to (.*) was removed\.', '{event}'),
  (11, 'entryWithdrawn', '/tournaments/%', 'Your entry was withdrawn from (.*)\.', '{event}'),
  (12, 'entryReinstated', '/tournaments/%', 'Your entry was put back in (.*)\.', '{event}'),
  (13, 'unnamedEntrantLeft', '/tournaments/%', 'An entrant left (.*)\.', '{event}'),
  (14, 'unnamedEntrantWithdrew', '/tournaments/%', 'An entrant withdrew from (.*)\.', '{event}'),
  (15, 'drawMade', '/tournaments/%', 'The draw for (.*) is out\.', '{event}'),
  (16, 'eventMoved', '/tournaments/%', '(.*) has a new date, time or venue\.', '{event}'),
  (17, 'eventLostOrganiser', '/tournaments/%', '(.*) has ended, because its organiser left Letcord\.', '{event}'),
  (18, 'eventCalledOff', '/tournaments', '(.*) was called off\.', '{event}'),
  (19, 'clubEventMoved', '/club/events%', '“(.*)” has a new time or place\.', '{title}'),
  (20, 'clubEventCancelled', '/club/events%', '“(.*)” has been cancelled\.', '{title}'),
  (21, 'madeGroupHost', '/club/groups/%', 'You now host “(.*)”\.', '{group}'),
  (22, 'membershipRanOut', '/club/membership', 'Your Club membership has run out\. Renew within (\d+) days .*', '{days}'),
  (23, 'bandChangeComing', '/ranking', 'On (\d+ \w+) you (?:turn \d+|move up to (U\d\d)).*', '{date,band}'),
  (24, 'childBandChangeComing', '/guardian%', 'On (\d+ \w+) \{name\} (?:turns \d+|moves up to (U\d\d)).*', '{date,band}'),
  (25, 'bandChanged', '/ranking', 'Happy birthday! You now play (?:with the adults|in (U\d\d))\.', '{band}')
), parsed AS (
  SELECT DISTINCT ON ("id") "id", known.kind, "user_id", "created_at",
    substring("notices"."link" FROM '[0-9a-f-]{36}')::uuid AS linked_id,
    jsonb_object(part_names::text[], regexp_match("wording", '^' || pattern || '$')) AS parts
  FROM "notices" JOIN known ON "notices"."link" LIKE known.link AND "wording" ~ ('^' || pattern || '$')
    -- An event can be named like the start of another sentence.
    AND (pattern LIKE '%{name_}%') = ("actor_id" IS NOT NULL) AND (pattern LIKE '%{when_}%') = ("when" IS NOT NULL)
  WHERE "notices"."kind" IS NULL ORDER BY "id", rank
)
UPDATE "notices" SET "kind" = parsed.kind,
  "values" = jsonb_strip_nulls(jsonb_build_object(
    'round', (parts->>'round')::int, 'days', (parts->>'days')::int, 'title', parts->>'title',
    'hasPlaces', CASE WHEN parts ? 'days' THEN false END,
    'band', CASE WHEN parts ? 'band' THEN coalesce(lower(parts->>'band'), 'adult') END,
    'day', CASE WHEN parts ? 'date' THEN (
      SELECT min(day)::date FROM generate_series(parsed."created_at" - interval '2 days', parsed."created_at" + interval '1 year', '1 day') AS day
      WHERE to_char(day, 'FMDD FMMonth') = parts->>'date') END)),
  -- No youth may read an organiser's words, so theirs keep none. The nil id stands for what has been deleted.
  "quotes" = CASE WHEN "users"."pool" = 'youth' THEN '{}' ELSE jsonb_strip_nulls(jsonb_build_object(
    'event', CASE WHEN parts ? 'event' THEN jsonb_build_object('name', parts->>'event',
      'id', coalesce(linked_id, nil.id), 'organiserId', coalesce("tournaments"."organiser_id", nil.id)) END,
    'fixtureCourt', CASE WHEN parts ? 'court' THEN jsonb_build_object('id', linked_id, 'name', coalesce(parts->>'court', '')) END,
    'group', CASE WHEN parts ? 'group' THEN jsonb_build_object('id', linked_id, 'name', parts->>'group') END)) END
FROM parsed JOIN "users" ON "users"."id" = parsed."user_id" LEFT JOIN "tournaments" ON "tournaments"."id" = linked_id
  CROSS JOIN (SELECT '00000000-0000-0000-0000-000000000000'::uuid) AS nil (id)
WHERE "notices"."id" = parsed."id";--> statement-breakpoint
UPDATE "notices" SET "kind" = 'verbatim', "values" = jsonb_build_object('text', "wording") WHERE "kind" IS NULL;--> statement-breakpoint
-- A notice that only linked to its court or result now names it. A result that was sent again may not be the one that it meant.
UPDATE "notices" SET "quotes" = jsonb_build_object('court', jsonb_build_object('id', "courts"."id", 'name', "courts"."name"))
FROM "courts" WHERE left("link", 44) = '/courts/' || "courts"."id" AND "courts"."status" = 'published';--> statement-breakpoint
UPDATE "notices" SET "quotes" = jsonb_build_object('match', jsonb_build_object('id', "matches"."id", 'lineUp', "line_up", 'score', "score"))
  || coalesce((
    SELECT jsonb_build_object('event', jsonb_build_object('id', "id", 'organiserId', "organiser_id", 'name', "name"))
    FROM "tournaments" WHERE "id" = right("matches"."event"->>'link', 36)::uuid AND "matches"."pool" = 'adult'), '{}')
FROM "matches" WHERE "link" = '/matches/' || "matches"."id" AND "matches"."version" = 1;--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "kind" SET NOT NULL, DROP COLUMN "wording";--> statement-breakpoint
ALTER TABLE "operator_actions" ADD COLUMN "kind" text, ADD COLUMN "values" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "operator_actions" SET "kind" = known.kind FROM (VALUES
  ('accountSuspended', 'Suspended {name}'),
  ('accountRestored', 'Restored {name}'),
  ('accountDeleted', 'Deleted the account of {name}'),
  ('appealAnswered', 'Answered {name}'),
  ('birthDateConfirmed', 'Confirmed the birth date of {name}'),
  ('birthDateCorrected', 'Corrected the birth date of {name}'),
  ('operatorAdded', 'Made {name} an operator'),
  ('operatorRemoved', 'Took the operator role from {name}'),
  ('profileRemoved', 'Removed a photo and profile text by {name}'),
  ('messageRemoved', 'Removed a message by {name}'),
  ('courtRemoved', 'Removed a court listed by {name}'),
  ('reviewRemoved', 'Removed a review by {name}'),
  ('replyRemoved', 'Removed a reply by {name}'),
  ('matchVoided', 'Voided a match played by {name}'),
  ('eventRemoved', 'Removed a tournament by {name}'),
  ('groupRemoved', 'Removed a group hosted by {name}'),
  ('courtHandedOver', 'Handed a court to {name}'),
  ('reportClosed', 'Closed a report'),
  ('reportAboutUserClosed', 'Closed a report about {name}'),
  ('membershipTakenBack', 'Took back the membership given to {name}'),
  ('clubEventPublished', 'Published a members’ event'),
  ('clubEventChanged', 'Changed a members’ event'),
  ('clubEventCancelled', 'Cancelled a members’ event'),
  ('perkPublished', 'Published a perk'),
  ('perkChanged', 'Changed a perk'),
  ('perkRemoved', 'Removed a perk'),
  ('leagueFeeDropped', 'Made leagues free to organise'),
  ('leagueFeeMarkedPaid', 'Marked a league’s fee as paid'),
  ('leagueFeeMarkedUnpaid', 'Marked a league’s fee as unpaid'),
  ('profileRemoved', 'Removed a photo and profile text'),
  ('messageRemoved', 'Removed a message'),
  ('courtRemoved', 'Removed a court listed'),
  ('reviewRemoved', 'Removed a review'),
  ('replyRemoved', 'Removed a reply'),
  ('matchVoided', 'Voided a match played'),
  ('eventRemoved', 'Removed a tournament'),
  ('groupRemoved', 'Removed a group hosted')
) AS known (kind, sentence) WHERE "wording" = sentence;--> statement-breakpoint
UPDATE "operator_actions" SET "kind" = 'membershipGiven', "values" = jsonb_build_object('months', substring("wording" FROM '\d+')::int)
  WHERE "wording" LIKE 'Gave {name} a %-month membership';--> statement-breakpoint
UPDATE "operator_actions" SET "kind" = 'leagueFeeSet', "values" = jsonb_build_object('price', substring("wording" FROM ' fee to (.*)'))
  WHERE "wording" LIKE 'Set the league fee to %';--> statement-breakpoint
UPDATE "operator_actions" SET "kind" = 'verbatim', "values" = jsonb_build_object('text', "wording") WHERE "kind" IS NULL;--> statement-breakpoint
ALTER TABLE "operator_actions" ALTER COLUMN "kind" SET NOT NULL, DROP COLUMN "wording";--> statement-breakpoint
UPDATE "appeals" SET "answered_at" = coalesce((
	SELECT min("created_at") FROM "operator_actions"
	WHERE "user_id" = "appeals"."user_id" AND "kind" = 'appealAnswered' AND "created_at" >= "appeals"."sent_at"
), "sent_at") WHERE "answer" IS NOT NULL;--> statement-breakpoint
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
);--> statement-breakpoint
CREATE INDEX "answered_requests_answered_at_index" ON "answered_requests" USING btree ("answered_at");--> statement-breakpoint
CREATE TABLE "reported_photos" (
	"report_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"picture" "bytea" NOT NULL,
	CONSTRAINT "reported_photos_report_id_photo_id_pk" PRIMARY KEY("report_id","photo_id")
);--> statement-breakpoint
ALTER TABLE "reported_photos" ADD CONSTRAINT "reported_photos_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_quoting" ON "notices" USING gin ("quotes" jsonb_path_ops) WHERE quotes <> '{}';
