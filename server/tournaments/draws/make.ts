import { t } from '@core/language';
import { dayIn, daysAfter, type Day } from '@core/time';
import { addsRounds, formatOf, makeDraw, planOf, type Draw } from '@core/tournament';
import { and, eq, isNotNull } from 'drizzle-orm';
import { range, shuffle } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockOwn } from '../access';
import { requireNoResult } from '../phases';
import { announce, followersIn, followersOf, saveEvent } from '../announce';
import { publication } from '../lifecycle';
import { stateOf, type StoredEvent } from '../stored';
import { entries, fixtures } from '../tables';
import { callOffPlans } from './callOffPlans';
import { releaseMatches } from './releaseMatches';
import { withRoundDays } from './schedule';
import { requireOrderOf, seedOrder } from './seeding';

const LEFT_OUT = {
  asked: 'drawnWithoutRequest',
  invited: 'drawnWithoutAgreement',
} as const;

/** Those who withdrew leave with the old draw, and so do its courts and times. */
async function clearDraw(ctx: Context, event: StoredEvent): Promise<void> {
  const { db } = ctx;
  requireNoResult(event, t('The draw can’t change once a result is in. Undo the results first.'));
  const ofEvent = eq(entries.tournamentId, event.id);
  await callOffPlans(ctx, event.id);
  await releaseMatches(ctx, event);
  await db.delete(fixtures).where(eq(fixtures.tournamentId, event.id));
  await db.delete(entries).where(and(ofEvent, isNotNull(entries.withdrawalOrder)));
  await db.update(entries).set({ isChampion: false, isLeaving: false }).where(ofEvent);
}

function roundDaysOf({ rules, fixtures: planned }: Draw, startDay: Day): Day[] {
  const { roundDay } = formatOf(rules);
  if (!roundDay) return [];
  const rounds = range(planned[planned.length - 1].round + 1);
  return rounds.map((round) => daysAfter(startDay, roundDay(round, rules)));
}

/** Entries that aren't confirmed by both sides stay out. A draft is published by it. */
export async function drawTournament(
  ctx: Context,
  viewer: Viewer,
  id: string,
  previewed?: string[],
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  if (event.plan) await clearDraw(ctx, event);
  const seeded = await seedOrder(ctx, event);
  const ids = seeded.map((entry) => entry.id);
  const order = previewed ?? (event.seeding === 'lot' ? shuffle(ids) : ids);
  requireOrderOf(seeded, order);
  const draw = makeDraw(order, event);
  await saveEvent(ctx, event, {
    ...withRoundDays(event, roundDaysOf(draw, event.startDay)),
    plan: planOf(draw),
    remindedOn: addsRounds(event) ? dayIn(event.timeZone, ctx.now) : null,
    status: 'running',
    isCutShort: false,
    entrantCount: ids.length,
    ...(await publication(ctx, viewer, event)),
  });
  const kind = 'drawMade';
  await announce(ctx, event, { to: followersOf(seeded), kind, by: viewer });
  if (event.plan) return;
  for (const [state, missed] of Object.entries(LEFT_OUT)) {
    const to = followersOf(event.entries.filter((entry) => stateOf(entry) === state));
    await announce(ctx, event, { to, kind: missed, by: viewer });
  }
}

export async function undoDraw(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  if (!event.plan) return;
  await clearDraw(ctx, event);
  const { length: entrantCount } = event.entries.filter(
    (entry) => entry.isAccepted && stateOf(entry) !== 'withdrawn',
  );
  await saveEvent(ctx, event, {
    plan: null,
    roundDays: [],
    status: 'open',
    isCutShort: false,
    entrantCount,
    places: Math.max(event.places, entrantCount),
  });
  const kind = 'drawUndone';
  await announce(ctx, event, { to: followersIn(event), kind, by: viewer });
}
