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
CREATE INDEX "ledger_of_player" ON "ledger" USING btree ("user_id","pool","sport","discipline","played_on","id","points","match_id","version");
