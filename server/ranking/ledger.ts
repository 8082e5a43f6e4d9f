/** The only writer of points. Its caller holds the players' accounts locked. */
import { classOfSide, LOSS_POINTS, pointsForWin } from '@core/ranking';
import { otherSide, SIDES, type Side } from '@core/scoring';
import type { Day } from '@core/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { mapValues, omit, pick } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { listedBand } from './bands';
import { entriesIn, loadEntries, type Contest, type PlacedEntry } from './placings';
import { ledger, NEVER_WON, rankEntries } from './tables';

export interface RankedResult extends Contest {
  matchId: string;
  version: number;
  playedOn: Day;
  winner: Side;
  sides: Record<Side, Viewer[]>;
}

type PointsChange = Pick<
  typeof ledger.$inferSelect,
  'kind' | 'points' | 'wonOn' | 'ownClass' | 'opposingClass'
> & { player: Viewer };

const playersOf = ({ sides }: RankedResult): Viewer[] => [...sides.a, ...sides.b];
const idsOf = (result: RankedResult): string[] => playersOf(result).map(({ id }) => id);
const positionOf = (entry?: PlacedEntry): number | null => (entry?.band ? entry.position : null);

async function addToTotals(
  { db, now }: Context,
  contest: Contest,
  changes: PointsChange[],
): Promise<void> {
  await db
    .insert(rankEntries)
    .values(
      changes.map(({ player, points, wonOn }) => ({
        ...pick(contest, ['pool', 'sport', 'discipline']),
        ...listedBand(player, contest.pool, now),
        userId: player.id,
        cityId: player.city.id,
        townId: player.town.id,
        points,
        [wonOn ? 'won' : 'lost']: Math.sign(points),
        lastWinOn: wonOn ?? NEVER_WON,
        seniority: sql`(select -extract(epoch from created_at) * 1000 from users where id = ${player.id})`,
      })),
    )
    .onConflictDoUpdate({
      target: [rankEntries.userId, rankEntries.pool, rankEntries.sport, rankEntries.discipline],
      set: {
        points: sql`${rankEntries.points} + excluded.points`,
        won: sql`${rankEntries.won} + excluded.won`,
        lost: sql`${rankEntries.lost} + excluded.lost`,
        lastWinOn: sql`greatest(${rankEntries.lastWinOn}, excluded.last_win_on)`,
      },
    });
}

async function writeChanges(
  ctx: Context,
  result: RankedResult,
  before: Map<string, PlacedEntry>,
  changes: PointsChange[],
): Promise<void> {
  await addToTotals(ctx, result, changes);
  const after = await loadEntries(ctx, result, idsOf(result));
  await ctx.db.insert(ledger).values(
    changes.map(({ player: { id: userId }, ...change }) => ({
      ...pick(result, ['matchId', 'version', 'pool', 'sport', 'discipline', 'playedOn']),
      ...change,
      userId,
      totalAfter: after.get(userId)!.points,
      positionBefore: positionOf(before.get(userId)),
      positionAfter: positionOf(after.get(userId)),
      createdAt: ctx.now,
    })),
  );
}

export async function awardPoints(ctx: Context, result: RankedResult): Promise<void> {
  const before = await loadEntries(ctx, result, idsOf(result));
  const classes = mapValues(result.sides, (players) =>
    classOfSide(players.map(({ id }) => before.get(id)?.points ?? 0)),
  );
  const changes = SIDES.flatMap((side) => {
    const [ownClass, opposingClass] = [classes[side], classes[otherSide(side)]];
    const earned =
      side === result.winner
        ? { points: pointsForWin(ownClass, opposingClass), wonOn: result.playedOn }
        : { points: LOSS_POINTS, wonOn: null };
    return result.sides[side].map((player): PointsChange => ({
      kind: 'award',
      player,
      ownClass,
      opposingClass,
      ...earned,
    }));
  });
  await writeChanges(ctx, result, before, changes);
}

const LAST_STANDING_WIN = sql`coalesce((
  select won_on from ledger
  where (user_id, pool, sport, discipline) = (rank_entries.user_id, rank_entries.pool, rank_entries.sport, rank_entries.discipline)
    and won_on is not null
  group by won_on having sum(ledger.points) > 0 order by won_on desc limit 1), ${NEVER_WON})`;

/** The points of a match whose day was corrected stay as they are, and move to that day. */
export async function redatePoints({ db }: Context, result: RankedResult): Promise<void> {
  const { matchId, version, playedOn } = result;
  await db
    .update(ledger)
    .set({ playedOn, wonOn: sql`case when won_on is not null then ${playedOn}::date end` })
    .where(and(eq(ledger.matchId, matchId), eq(ledger.version, version)));
  await db
    .update(rankEntries)
    .set({ lastWinOn: LAST_STANDING_WIN })
    .where(entriesIn(result, idsOf(result)));
}

export async function reversePoints(ctx: Context, result: RankedResult): Promise<void> {
  const { db } = ctx;
  const userIds = idsOf(result);
  const awards = await db
    .select()
    .from(ledger)
    .where(
      and(
        eq(ledger.matchId, result.matchId),
        eq(ledger.version, result.version),
        inArray(ledger.userId, userIds),
      ),
    );
  if (awards.length === 0) return;
  const changes = awards.map((award): PointsChange => ({
    ...omit(award, ['id']),
    kind: 'reversal',
    points: -award.points,
    player: playersOf(result).find(({ id }) => id === award.userId)!,
  }));
  await writeChanges(ctx, result, await loadEntries(ctx, result, userIds), changes);
  const theirs = entriesIn(result, userIds);
  await db.delete(rankEntries).where(and(theirs, eq(rankEntries.points, 0)));
  await db.update(rankEntries).set({ lastWinOn: LAST_STANDING_WIN }).where(theirs);
}
