import { Refusal } from '@core/api/errors';
import type { EntryPlayer } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { PLAYERS_PER_SIDE } from '@core/profile';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { requireReach } from '../../visibility/reach';
import { announce, saveEvent } from '../announce';
import { guestFinder } from '../categories/guests';
import { loadCategories } from '../categories/read';
import { accountIdsOf, type StoredEvent } from '../stored';
import { entries, entryPlayers } from '../tables';

export type NewEntryPlayer = Pick<
  typeof entryPlayers.$inferSelect,
  'userId' | 'name' | 'hasAgreed'
>;

export interface EntryDraft {
  players: NewEntryPlayer[];
  isAccepted: boolean;
  seed?: number;
}

export const INVITATIONS_TO_ONE_PLAYER: Allowance = {
  name: 'event-invitations',
  uses: 10,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve invited this player many times today.'),
};

/** An account holder other than the viewer has yet to agree. */
export function toNewPlayer(viewer: Viewer, player: EntryPlayer): NewEntryPlayer {
  return 'id' in player
    ? { userId: player.id, name: '', hasAgreed: player.id === viewer.id }
    : { userId: null, name: player.name, hasAgreed: true };
}

export function countTakenPlaces(ctx: Context, event: StoredEvent): Promise<number> {
  return ctx.db.$count(
    entries,
    and(
      eq(entries.tournamentId, event.id),
      eq(entries.isAccepted, true),
      isNull(entries.withdrawalOrder),
    ),
  );
}

/** Counts the places taken after any change of entries, and refuses the change if they are too many. */
export async function recountPlaces(ctx: Context, event: StoredEvent): Promise<void> {
  const entrantCount = await countTakenPlaces(ctx, event);
  if (entrantCount > event.places) {
    const left = event.places - event.entrantCount;
    throw new Refusal(
      'conflict',
      t(
        'This event has {left, plural, one {# place} other {# places}} left. Edit it to add more.',
        { left },
      ),
    );
  }
  await saveEvent(ctx, event, { entrantCount });
}

function requireFitting(event: StoredEvent, drafts: EntryDraft[]): void {
  if (drafts.some(({ players }) => players.length !== PLAYERS_PER_SIDE[event.discipline])) {
    const reason =
      event.discipline === 'singles'
        ? t('Each entry of this event is one player.')
        : t('Each entry of this event is a pair.');
    throw new Refusal('invalid', reason);
  }
  const accountIds = [
    ...accountIdsOf(event.entries),
    ...drafts.flatMap(({ players }) => players.flatMap(({ userId }) => userId ?? [])),
  ];
  if (new Set(accountIds).size < accountIds.length) {
    throw new Refusal('conflict', t('A player can only be entered once.'));
  }
}

async function invite(
  ctx: Context,
  viewer: Viewer,
  event: StoredEvent,
  to: string[],
): Promise<void> {
  await requireReach(ctx, viewer, 'approach', to);
  for (const userId of to) {
    await spendAllowance(ctx, INVITATIONS_TO_ONE_PLAYER, `${viewer.id}:${userId}`);
  }
  await announce(ctx, event, { to, kind: 'entryInvited', actorId: viewer.id, by: viewer });
}

/** Stores new entries, and invites those in them who have yet to agree. */
export async function insertEntries(
  ctx: Context,
  viewer: Viewer,
  event: StoredEvent,
  drafts: EntryDraft[],
): Promise<void> {
  requireFitting(event, drafts);
  const rows = drafts.map((draft) => ({ ...draft, id: randomUUID(), tournamentId: event.id }));
  const findGuest = guestFinder(await loadCategories(ctx, event), [event]);
  const players = rows.flatMap(({ id: entryId, tournamentId, ...row }) =>
    row.players.map((player, index) => ({
      ...player,
      entryId,
      tournamentId,
      seat: index,
      personId: player.userId ? undefined : findGuest(player.name),
    })),
  );
  const invited = players.flatMap(({ userId, hasAgreed }) => (userId && !hasAgreed ? userId : []));
  if (invited.length > 0) await invite(ctx, viewer, event, invited);
  await ctx.db.insert(entries).values(rows);
  await ctx.db.insert(entryPlayers).values(players);
  ctx.tell(
    players.flatMap(({ userId }) => userId ?? []),
    { type: 'changed' },
  );
  await recountPlaces(ctx, event);
}
