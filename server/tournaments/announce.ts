/** Tells people what happened in an event. A child's guardian hears all that the child does. */
import { isImminent } from '@core/schedule';
import { eq } from 'drizzle-orm';
import { compact, partition, uniq } from 'es-toolkit';
import type { Context } from '../context';
import { notify, type NoticeDraft } from '../notices/notify';
import { playingSoon } from './draws/playingSoon';
import { accountIdsOf, stateOf, type StoredEntry, type StoredEvent } from './stored';
import { tournaments } from './tables';

export function followersOf(entries: StoredEntry[]): string[] {
  const accounts = compact(entries.flatMap(({ players }) => players.map(({ account }) => account)));
  const ids = accounts
    .filter(({ standing }) => standing !== 'deleted')
    .flatMap(({ id, pool, guardianId }) => [id, pool === 'youth' ? guardianId : null]);
  return uniq(compact(ids));
}

/** Of the entries that may still play: not withdrawn, nor left out of the draw. */
export function followersIn({ entries, plan }: StoredEvent): string[] {
  return followersOf(entries.filter((entry) => !plan || stateOf(entry) === 'in'));
}

/** Mailed at once to those who were, or now are, to play within 24 hours. `event` is from before the change. */
export async function notifyInTime(
  ctx: Context,
  event: StoredEvent,
  to: string[],
  draft: NoticeDraft,
): Promise<void> {
  if (to.length === 0) return;
  const isSoon = draft.when && isImminent({ startsAt: draft.when.at }, ctx.now);
  const soon = isSoon ? to : followersOf(playingSoon(event, ctx.now));
  const [urgent, others] = partition(to, (id) => soon.includes(id));
  await notify(ctx, urgent, { ...draft, isUrgent: true });
  await notify(ctx, others, draft);
}

interface Announcement extends Pick<NoticeDraft, 'wording' | 'when' | 'quotes'> {
  to: string[];
  /** Whoever caused it. They get no notice, and "{name}" stands for them. */
  by?: { id: string };
}

/** In the wording, "{event}" stands for its name. */
export function announce(
  ctx: Context,
  event: StoredEvent,
  { to, wording, by, when, quotes }: Announcement,
): Promise<void> {
  return notifyInTime(
    ctx,
    event,
    to.filter((id) => id !== by?.id),
    {
      wording,
      quotes: { ...quotes, event },
      causedBy: by?.id,
      // Only where it is needed, so that no adult is attached to a notice for a child.
      actorId: wording.includes('{name}') ? by?.id : undefined,
      when,
      link: `/tournaments/${event.id}`,
    },
  );
}

const DEPARTURES = {
  left: {
    adult: '{name} left {event}.',
    guardian: '{name}’s child left {event}.',
    child: 'An entrant left {event}.',
  },
  declined: {
    adult: '{name} declined to play in {event}.',
    guardian: '{name}’s child declined to play in {event}.',
    child: 'An entrant declined to play in {event}.',
  },
  withdrew: {
    adult: '{name} withdrew from {event}.',
    guardian: '{name}’s child withdrew from {event}.',
    child: 'An entrant withdrew from {event}.',
  },
};

/** Tells the organiser who is gone. A child's account is never attached, so their guardian is named. */
export function announceDeparture(
  ctx: Context,
  event: StoredEvent,
  { entry, by, how }: { entry: StoredEntry; by: { id: string }; how: keyof typeof DEPARTURES },
): Promise<void> {
  const forYouth = accountIdsOf([entry]).includes(by.id) ? 'child' : 'guardian';
  const wording = DEPARTURES[how][event.pool === 'adult' ? 'adult' : forYouth];
  return announce(ctx, event, { to: [event.organiserId], wording, by });
}

export function refreshScreens(ctx: Context, event: StoredEvent): void {
  ctx.tell(uniq([event.organiserId, ...followersOf(event.entries)]), { type: 'changed' });
}

/** Changes the event's own row, and refreshes the screens of those in it. */
export async function saveEvent(
  ctx: Context,
  event: StoredEvent,
  changes: Partial<typeof tournaments.$inferInsert>,
): Promise<void> {
  await ctx.db.update(tournaments).set(changes).where(eq(tournaments.id, event.id));
  refreshScreens(ctx, event);
}
