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
