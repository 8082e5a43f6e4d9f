/** Tells people what happened in an event. A child's guardian hears all that the child does. */
import { SHARED_SETTINGS } from '@core/api/tournamentShapes';
import { isImminent } from '@core/schedule';
import { and, eq } from 'drizzle-orm';
import { compact, omit, partition, pick, uniq } from 'es-toolkit';
import type { Context } from '../context';
import type { NoticeContent } from '../notices/kinds';
import { notify, type NoticeDraft } from '../notices/notify';
import { playingSoon } from './draws/playingSoon';
import { NEW_REVISION } from './lock';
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

/** A category as a notice names it. */
export function quoteOf({
  id,
  organiserId,
  fullName,
}: StoredEvent): NonNullable<NoticeDraft['event']> {
  return { id, organiserId, name: fullName };
}

type Announcement = NoticeContent<'event'> & {
  to: string[];
  /** Whoever caused it, and so gets no notice. Only a kind that names them takes an `actorId`, so that no adult is attached to a child's. */
  by?: { id: string };
};

export function announce(
  ctx: Context,
  event: StoredEvent,
  { to, by, ...content }: Announcement,
): Promise<void> {
  return notifyInTime(
    ctx,
    event,
    to.filter((id) => id !== by?.id),
    { ...content, event: quoteOf(event), causedBy: by?.id, link: `/tournaments/${event.id}` },
  );
}

/** News of the whole event, once to each person, with a link to a category of theirs unless it has its own. */
export async function announceToEvent(
  ctx: Context,
  categories: StoredEvent[],
  news: NoticeContent<'event'> & { causedBy?: string; link?: string },
  followers: (category: StoredEvent) => string[] = followersIn,
): Promise<void> {
  const told = new Set([categories[0].organiserId]);
  // Those about to play come first, so that their one notice is the urgent one.
  const dueSoon = (category: StoredEvent): string[] => followersOf(playingSoon(category, ctx.now));
  for (const readersOf of [dueSoon, followers]) {
    for (const event of categories) {
      const to = readersOf(event).filter((id) => !told.has(id));
      for (const id of to) told.add(id);
      await notifyInTime(ctx, event, to, { link: `/tournaments/${event.id}`, ...news, event });
    }
  }
}

const DEPARTURES = {
  left: {
    adult: 'entrantLeft',
    guardian: 'childEntrantLeft',
    child: 'unnamedEntrantLeft',
  },
  declined: {
    adult: 'entrantDeclined',
    guardian: 'childEntrantDeclined',
    child: 'unnamedEntrantDeclined',
  },
  withdrew: {
    adult: 'entrantWithdrew',
    guardian: 'childEntrantWithdrew',
    child: 'unnamedEntrantWithdrew',
  },
} as const;

/** Tells the organiser who is gone. A child's account is never attached, so their guardian is named. */
export function announceDeparture(
  ctx: Context,
  event: StoredEvent,
  { entry, by, how }: { entry: StoredEntry; by: { id: string }; how: keyof typeof DEPARTURES },
): Promise<void> {
  const { adult, guardian, child } = DEPARTURES[how];
  const to = [event.organiserId];
  if (event.pool === 'youth' && accountIdsOf([entry]).includes(by.id))
    return announce(ctx, event, { to, kind: child, by });
  const kind = event.pool === 'adult' ? adult : guardian;
  return announce(ctx, event, { to, kind, actorId: by.id, by });
}

export function refreshScreens(ctx: Context, event: StoredEvent): void {
  ctx.tell(uniq([event.organiserId, ...followersOf(event.entries)]), { type: 'changed' });
}

export const SHARED_COLUMNS = [
  ...SHARED_SETTINGS,
  'publicSlug',
  'orderOfPlay',
  'publishedAt',
] as const;

type Changes = Partial<typeof tournaments.$inferInsert>;

/** In a new plan a number stands for another match, so no move from an earlier screen may pass. */
function outdatedOrder({ plan, orderOfPlay }: StoredEvent, changes: Changes): Changes {
  if (!plan || !orderOfPlay || changes.plan === undefined) return {};
  return { orderOfPlay: { ...orderOfPlay, version: orderOfPlay.version + 1 } };
}

/** Changes a category, and in all the others what they share. Refreshes the screens of those in it. */
export async function saveEvent(ctx: Context, event: StoredEvent, changes: Changes): Promise<void> {
  const ofEvent = eq(tournaments.eventId, event.eventId);
  const writes = [
    [
      {
        ...outdatedOrder(event, changes),
        ...pick(changes, SHARED_COLUMNS),
        revision: NEW_REVISION,
      },
      ofEvent,
    ],
    [
      changes.publishedAt ? { status: 'open' as const } : {},
      and(ofEvent, eq(tournaments.status, 'draft')),
    ],
    [omit(changes, SHARED_COLUMNS), eq(tournaments.id, event.id)],
  ] as const;
  for (const [values, rows] of writes) {
    if (Object.keys(values).length > 0) await ctx.db.update(tournaments).set(values).where(rows);
  }
  refreshScreens(ctx, event);
}
