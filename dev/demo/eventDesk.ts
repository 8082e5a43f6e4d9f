/** Runs a demo event through the server's own operations. */
import type { NewEntrant } from '@core/api/tournamentEntries';
import type { TournamentForm } from '@core/api/tournamentShapes';
import { dayIn, daysAfter } from '@core/time';
import { playersIn, settleDraw, type PlannedFixture } from '@core/tournament';
import { blankEvent } from '@core/tournament/blankEvent';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { courts } from '@server/courts/tables';
import { requireDraw } from '@server/tournaments/phases';
import { createTournament } from '@server/tournaments/builder';
import { setResult } from '@server/tournaments/draws/results';
import { acceptEntry } from '@server/tournaments/entries/answer';
import { addEntrants } from '@server/tournaments/entries/organise';
import { publishTournament, setPublicLink } from '@server/tournaments/lifecycle';
import { loadEvent } from '@server/tournaments/load';
import { addDays } from 'date-fns/addDays';
import { and, arrayContains, eq } from 'drizzle-orm';
import { chance } from './chance';

export interface EventDraft extends Partial<TournamentForm> {
  /** The first and last day, counted from today. */
  days: [number, number];
  sides?: Viewer[][];
  guests?: string[];
}

const WINS = ['6-3 6-4', '6-2 7-5', '7-6 6-3', '6-1 6-2', '4-6 6-3 10-7', '6-4 3-6 10-8'];
const LOSSES = ['4-6 5-7', '6-3 4-6 6-10', '2-6 3-6'];

/** "Ana Sá", or "Ana Sá / Bo Li". */
export const asGuests = (entry: string): NewEntrant => ({
  players: playersIn(entry).map((name) => ({ name })),
});

/** Publishes an event with its entrants in, and returns its id. */
export async function openDemoEvent(
  ctx: Context,
  organiser: Viewer,
  { days, sides = [], guests = [], ...form }: EventDraft,
): Promise<string> {
  const blank = blankEvent(form.sport);
  const [startDay, endDay] = days.map((ahead) =>
    daysAfter(dayIn(organiser.city.timeZone, ctx.now), ahead),
  );
  const [court] = await ctx.db
    .select()
    .from(courts)
    .where(and(eq(courts.status, 'published'), arrayContains(courts.sports, [blank.sport])))
    .orderBy(courts.name);
  const { id } = await createTournament(ctx, organiser, {
    ...blank,
    startDay,
    endDay,
    venue: court?.name ?? 'Municipal courts',
    courtId: court?.id ?? null,
    contact: { phone: '', email: 'events@letcord.test' },
    ...form,
  });
  // One that began in the past was published by then.
  await publishTournament(
    { ...ctx, now: addDays(ctx.now, days[0] < 0 ? days[0] - 1 : 0) },
    organiser,
    id,
  );
  await setPublicLink(ctx, organiser, id, true);
  await addEntrants(ctx, organiser, id, [
    ...sides.map((side) => ({ players: side.map((player) => ({ id: player.id })) })),
    ...guests.map(asGuests),
  ]);
  const { entries } = await loadEvent(ctx, id);
  for (const [at, side] of sides.entries()) {
    for (const player of side) await acceptEntry(ctx, player, { id, entryId: entries[at].id });
  }
  return id;
}

/** Enters a result for each of these fixtures. The first entrant wins all of theirs. */
export async function playDemoFixtures(
  ctx: Context,
  organiser: Viewer,
  id: string,
  isPlayed: (fixture: PlannedFixture) => boolean,
): Promise<void> {
  const event = await loadEvent(ctx, id);
  const favourite = event.entries[0].id;
  for (const [no, fixture] of requireDraw(event).fixtures.entries()) {
    if (!isPlayed(fixture)) continue;
    const { a, b } = settleDraw(requireDraw(await loadEvent(ctx, id))).outcomes[no];
    if (!a || !b) continue;
    const scores = a === favourite || (b !== favourite && chance.float() < 0.65) ? WINS : LOSSES;
    const result = { score: scores[chance.int(0, scores.length - 1)], gaveUp: 'b' } as const;
    await setResult(ctx, organiser, { id, no }, { seen: { version: 0, a, b }, result });
  }
}
