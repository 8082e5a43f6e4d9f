ALTER TABLE "matches" DROP COLUMN "strength_shifts";--> statement-breakpoint
ALTER TABLE "strengths" ADD COLUMN "opponents" integer DEFAULT 0 NOT NULL, ADD COLUMN "last_day" date DEFAULT '1900-01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE "strengths" ALTER COLUMN "opponents" DROP DEFAULT, ALTER COLUMN "last_day" DROP DEFAULT;--> statement-breakpoint
CREATE TABLE "stale_levels" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL
);
--> statement-breakpoint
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
);
--> statement-breakpoint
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
WHERE band IS NOT NULL GROUP BY city_id, band, sport, discipline, season, points;
