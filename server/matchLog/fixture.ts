/** A log that is the result of a fixture still to be played. */
import { Refusal } from '@core/api/errors';
import { toWrittenScore } from '@core/api/scores';
import { matchingSide } from '@core/matches';
import { scoreSeenBy, type Side } from '@core/scoring';
import type { Day } from '@core/time';
import {
  asSeen,
  DrawReader,
  fixtureViewer,
  wasRoundOpenOn,
  type SeenFixture,
} from '@core/tournament';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { asPlayer } from '../matches/answers';
import { addMatch } from '../matches/store';
import { matches, type Match, type ReportedResult } from '../matches/tables';
import { notify } from '../notices/notify';
import { organises } from '../tournaments/access';
import { lineUpOf } from '../tournaments/draws/lineUpOf';
import { setResult } from '../tournaments/draws/results';
import { lineUpBetween, linkTo } from '../tournaments/draws/sendToPlayers';
import { whyNotThatDay } from '../tournaments/draws/whyNotThatDay';
import { requireDraw } from '../tournaments/phases';
import { readEvent } from '../tournaments/recent';
import { lockFixtures } from '../tournaments/lock';
import { drawOf } from '../tournaments/stored';
import { entryPlayers, fixtures, tournaments } from '../tournaments/tables';

export interface UnplayedFixture {
  tournamentId: string;
  no: number;
  /** A fixture that nobody has touched has no row yet. */
  id?: string;
  name: string;
  seen: SeenFixture;
  /** The fixture's side that the sender is on. */
  side: Side;
  /** Its players have logged it, and its organiser hasn't entered it yet. */
  isLogged: boolean;
}

/** The first fixture between these sides that could have been played on that day. */
export async function findUnplayedFixture(
  ctx: Context,
  { reporterId, sport, pool, lineUp, playedOn }: ReportedResult,
): Promise<UnplayedFixture | undefined> {
  const running = await ctx.db
    .select({ tournamentId: tournaments.id, entryId: entryPlayers.entryId })
    .from(entryPlayers)
    .innerJoin(tournaments, eq(tournaments.id, entryPlayers.tournamentId))
    .where(
      and(
        eq(entryPlayers.userId, reporterId),
        eq(tournaments.status, 'running'),
        eq(tournaments.sport, sport),
        eq(tournaments.pool, pool),
      ),
    )
    .orderBy(tournaments.startDay, tournaments.id);
  for (const { tournamentId, entryId } of running) {
    const event = await readEvent(ctx, tournamentId);
    const draw = drawOf(event);
    if (!draw) continue;
    const own = new DrawReader(draw).fixturesOf(entryId);
    for (const fixture of own.map(fixtureViewer(draw, () => ''))) {
      if (fixture.state !== 'ready' && fixture.state !== 'lapsed') continue;
      if (!wasRoundOpenOn(draw, fixture.round, playedOn)) continue;
      const seen = asSeen(fixture);
      const side = matchingSide(lineUp, lineUpBetween(event, seen));
      if (!side || (await whyNotThatDay(ctx, playedOn, fixture, event))) continue;
      const { no, name } = fixture;
      const [row] = await ctx.db
        .select({ id: fixtures.id, matchId: matches.id })
        .from(fixtures)
        .leftJoin(matches, eq(matches.fixtureId, fixtures.id))
        .where(and(eq(fixtures.tournamentId, tournamentId), eq(fixtures.no, no)));
      return { tournamentId, no, name, seen, side, id: row?.id, isLogged: Boolean(row?.matchId) };
    }
  }
  return undefined;
}

/** A log's day becomes its fixture's, so it has to be one that the event would take. */
export async function requireFixtureDay(ctx: Context, fixtureId: string, day: Day): Promise<void> {
  const [row] = await ctx.db.select().from(fixtures).where(eq(fixtures.id, fixtureId));
  // Stored matches can still name the fixture of an event that was removed.
  if (!row) return;
  const event = await readEvent(ctx, row.tournamentId);
  const fixture = fixtureViewer(requireDraw(event), () => '')(row.no);
  const reason = await whyNotThatDay(ctx, day, fixture, event);
  if (reason) throw new Refusal('invalid', reason, 'playedOn');
}

/** It becomes the fixture's result if its sender may enter that. Otherwise it waits there for the organiser. */
export async function logForFixture(
  ctx: Context,
  viewer: Viewer,
  log: ReportedResult,
  { tournamentId, no, seen, side }: UnplayedFixture,
): Promise<Match> {
  const event = await lockFixtures(ctx, tournamentId);
  const [{ id }] = await ctx.db
    .insert(fixtures)
    .values({ tournamentId, no })
    .onConflictDoUpdate({ target: [fixtures.tournamentId, fixtures.no], set: { no } })
    .returning({ id: fixtures.id });
  const match = await addMatch(ctx, asPlayer(viewer), { ...log, ...linkTo(event, id) });

  const { score, format, playedOn } = log;
  const isLapsed = lineUpOf(event, no)?.state === 'lapsed';
  const mayEnter = (event.playersEnterResults && !isLapsed) || organises(viewer, event);
  if (mayEnter && score.ending === 'completed' && format === event.setFormat) {
    const result = toWrittenScore(scoreSeenBy(side, score));
    await setResult(ctx, viewer, { id: tournamentId, no }, { seen, result, playedOn });
  } else {
    await notify(ctx, [event.organiserId], {
      kind: 'eventResultLogged',
      match,
      event,
      link: `/tournaments/${tournamentId}`,
      causedBy: viewer.id,
    });
  }
  return match;
}
