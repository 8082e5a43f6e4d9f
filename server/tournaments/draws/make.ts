import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { daysAfter } from '@core/time';
import { FEWEST_ENTRANTS, makeDraw } from '@core/tournament';
import { and, eq, isNotNull } from 'drizzle-orm';
import { pick, range, shuffle } from 'es-toolkit';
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
import { seedOrder } from './seeding';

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
  await db.update(entries).set({ isChampion: false }).where(ofEvent);
}

/** Entries that aren't confirmed by both sides stay out. A draft is published by it. */
export async function drawTournament(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  if (event.plan) await clearDraw(ctx, event);
  const seeded = await seedOrder(ctx, event);
  if (seeded.length < FEWEST_ENTRANTS) {
    throw new Refusal(
      'conflict',
      t('A draw needs at least {fewest} confirmed entrants.', { fewest: FEWEST_ENTRANTS }),
    );
  }
  const ids = seeded.map((entry) => entry.id);
  const draw = makeDraw(event.seeding === 'lot' ? shuffle(ids) : ids, event);
  const rounds = event.format === 'league' ? draw.fixtures[draw.fixtures.length - 1].round + 1 : 0;
  const roundDays = range(rounds).map((round) =>
    daysAfter(event.startDay, round * event.daysPerRound),
  );
  await saveEvent(ctx, event, {
    ...withRoundDays(event, roundDays),
    plan: pick(draw, ['entrants', 'groups', 'fixtures']),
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
