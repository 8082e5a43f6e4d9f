/** Starting one more round of a running draw, taking it back, and saying who won't play it. */
import { notFound, Refusal } from '@core/api/errors';
import type { NextRoundForm } from '@core/api/tournamentDraws';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import {
  addRound,
  addsRounds,
  currentRound,
  entrantsInRound,
  MOST_FIXTURES,
  planOf,
  removeLastRound,
  type ScheduledDraw,
} from '@core/tournament';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { difference, intersection, partition } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockOwn, lockVisible, requireEntry } from '../access';
import { announce, followersOf, refreshScreens, saveEvent } from '../announce';
import { countTakenPlaces } from '../entries/insert';
import { leavesAfterRound, mayPlayOn } from '../entries/leavers';
import type { EntryAddress } from '../entries/organise';
import { requireLiveDraw } from '../phases';
import { stateOf, type StoredEntry, type StoredEvent } from '../stored';
import { entries, fixtures } from '../tables';
import { callOffPlans } from './callOffPlans';
import { releaseMatches } from './releaseMatches';
import { withRoundDays } from './schedule';
import { requireOrderOf } from './seeding';

interface RoundAddress {
  id: string;
  round: number;
}

const idsOf = (listed: StoredEntry[]): string[] => listed.map(({ id }) => id);

function requireRounds(event: StoredEvent): ScheduledDraw {
  if (!addsRounds(event)) throw new Refusal('conflict', t('This format has no further rounds.'));
  return requireLiveDraw(event);
}

async function saveRounds(ctx: Context, event: StoredEvent, draw: ScheduledDraw): Promise<void> {
  const entrantCount = await countTakenPlaces(ctx, event);
  await saveEvent(ctx, event, {
    ...withRoundDays(event, draw.roundDays),
    plan: planOf(draw),
    remindedOn: dayIn(event.timeZone, ctx.now),
    entrantCount,
    places: Math.max(event.places, entrantCount),
  });
}

export async function startRound(
  ctx: Context,
  viewer: Viewer,
  { id, round }: RoundAddress,
  { entryIds, lastDay }: NextRoundForm,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const draw = requireRounds(event);
  if (round <= currentRound(draw))
    throw new Refusal('conflict', t('This round has started already.'));
  if (round > currentRound(draw) + 1) throw notFound('round');
  const today = dayIn(event.timeZone, ctx.now);
  if (lastDay < today) throw new Refusal('invalid', t('This day has passed.'), 'lastDay');
  const [leavers, playing] = partition(
    event.entries.filter((entry) => stateOf(entry) === 'in'),
    (entry) => leavesAfterRound(event, entry),
  );
  requireOrderOf(playing, entryIds);
  const longer = addRound(draw, entryIds, today);
  if (longer.fixtures.length > MOST_FIXTURES) {
    const reason = t('An event holds at most {max} matches. Go on in a new one.', {
      max: MOST_FIXTURES,
    });
    throw new Refusal('conflict', reason);
  }

  await callOffPlans(ctx, id);
  const latest = Math.max(...event.entries.map(({ withdrawalOrder }) => withdrawalOrder ?? 0));
  await ctx.db
    .update(entries)
    .set({ withdrawalOrder: latest + 1 })
    .where(inArray(entries.id, idsOf(leavers)));
  await ctx.db.update(entries).set({ isLeaving: false }).where(eq(entries.tournamentId, id));
  await saveRounds(ctx, event, { ...draw, ...longer, roundDays: [...draw.roundDays, lastDay] });
  await announce(ctx, event, {
    to: followersOf(playing),
    kind: 'roundStarted',
    values: { round: round + 1, lastDay },
    by: viewer,
  });
  await announce(ctx, event, { to: followersOf(leavers), kind: 'roundStartedWithout', by: viewer });
}

/** Its leavers are back in the round before it, and its newcomers wait again. */
export async function undoRound(
  ctx: Context,
  viewer: Viewer,
  { id, round }: RoundAddress,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  const draw = requireRounds(event);
  if (round > currentRound(draw)) return;
  const shorter = removeLastRound(draw);
  const firstNo = shorter.fixtures.length;
  if (round === 0 || round < currentRound(draw) || draw.results.slice(firstNo).some(Boolean))
    throw new Refusal('conflict', t('Only a new round without results can be taken back.'));

  const { db } = ctx;
  await callOffPlans(ctx, id);
  await releaseMatches(ctx, event, firstNo);
  await db.delete(fixtures).where(and(eq(fixtures.tournamentId, id), gte(fixtures.no, firstNo)));
  const placed = entrantsInRound(draw);
  const leftIds = difference(draw.withdrawn, [...shorter.withdrawn, ...placed]);
  const leavers = event.entries.filter(
    (entry) => leftIds.includes(entry.id) && mayPlayOn(event, entry),
  );
  await db.update(entries).set({ isLeaving: false }).where(eq(entries.tournamentId, id));
  await db
    .update(entries)
    .set({ withdrawalOrder: null, isLeaving: true })
    .where(inArray(entries.id, idsOf(leavers)));
  const newcomers = difference(draw.entrants, shorter.entrants);
  await db.delete(entries).where(inArray(entries.id, intersection(newcomers, draw.withdrawn)));
  await saveRounds(ctx, event, { ...draw, ...shorter, roundDays: draw.roundDays.slice(0, -1) });
  await announce(ctx, event, {
    to: followersOf(event.entries.filter((entry) => placed.includes(entry.id))),
    kind: 'roundUndone',
    values: { round: round + 1 },
    by: viewer,
  });
}

/** Unlike a withdrawal, it changes nothing in the current round. */
export async function setLeaving(
  ctx: Context,
  viewer: Viewer,
  { id, entryId }: EntryAddress,
  isLeaving: boolean,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  const entry = requireEntry(viewer, event, entryId);
  if (!requireRounds(event).entrants.includes(entryId) || stateOf(entry) !== 'in')
    throw notFound('entrant');
  if (!isLeaving && !mayPlayOn(event, entry))
    throw new Refusal('conflict', t('This entrant can’t play another round.'));
  await ctx.db.update(entries).set({ isLeaving }).where(eq(entries.id, entryId));
  refreshScreens(ctx, event);
}
