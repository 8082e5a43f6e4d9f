/** Matching an event's guests to accounts. A match is an invitation: the place stays a guest's until it is claimed. */
import { notFound, Refusal } from '@core/api/errors';
import type { ListedGuest } from '@core/api/links';
import { t } from '@core/language';
import { joinPath } from '@core/links';
import type { Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { compact, groupBy, keyBy, mapValues } from 'es-toolkit';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { ClaimAnswer } from '../matches/claim';
import { notify } from '../notices/notify';
import { listings } from '../players/tables';
import { loadVisible, requireOrganiser } from '../tournaments/access';
import { INVITATIONS_TO_ONE_PLAYER } from '../tournaments/entries/insert';
import { accountIdsOf, type StoredEvent } from '../tournaments/stored';
import { describePeople } from '../visibility/people';
import { findable } from '../visibility/reach';
import { requirePlayers } from '../invites/requirePlayers';
import { guestDigestOf, openLink } from './open';
import { lockOwnLink, renew } from './own';
import { links } from '../visibility/tables';
import { loadShareable } from './targets/event';
import { deadLink } from './targets/target';

const MOST_NAMESAKES = 3;

/** The ids of players whom search would find, by their folded names. */
async function findNamesakes(
  { db }: Context,
  viewer: Viewer,
  event: StoredEvent,
  names: string[],
): Promise<Map<string, string[]>> {
  const rows = await db
    .select({ id: listings.userId, name: listings.searchName })
    .from(listings)
    .where(
      and(
        eq(listings.cityId, event.cityId),
        eq(listings.sport, event.sport),
        inArray(listings.searchName, compact(names.map(foldForSearch))),
        notInArray(listings.userId, accountIdsOf(event.entries)),
        findable(viewer, listings),
      ),
    )
    .orderBy(listings.searchName, listings.userId);
  const ids = mapValues(
    groupBy(rows, ({ name }) => name),
    (alike) => alike.slice(0, MOST_NAMESAKES).map(({ id }) => id),
  );
  return new Map(Object.entries(ids));
}

export async function listGuests(
  ctx: Context,
  viewer: Viewer,
  eventId: string,
): Promise<{ sport: Sport; items: ListedGuest[] }> {
  const event = requireOrganiser(viewer, await loadShareable(ctx, viewer, eventId));
  const guests = event.entries.flatMap(({ id: entryId, players }) =>
    players.flatMap(({ account, name }, position) => (account ? [] : { entryId, position, name })),
  );
  const entryIds = guests.map(({ entryId }) => entryId);
  const own = await ctx.db
    .select()
    .from(links)
    .where(
      and(
        eq(links.senderId, viewer.id),
        eq(links.kind, 'draw'),
        inArray(links.subjectId, entryIds),
      ),
    );
  const linkAt = keyBy(own, ({ subjectId, position }) => subjectId + position);
  const names = guests.map(({ name }) => name);
  const namesakes = await findNamesakes(ctx, viewer, event, names);
  const personOf = await describePeople(ctx, viewer, [
    ...compact(own.map(({ recipientId }) => recipientId)),
    ...[...namesakes.values()].flat(),
  ]);
  const items = guests.map((guest) => {
    const link = linkAt[guest.entryId + guest.position];
    const isLive = link?.guestDigest === guestDigestOf({ guestName: guest.name });
    return {
      ...guest,
      listedAs: { name: guest.name, isGuest: true },
      namesakes: namesakes.get(foldForSearch(guest.name))?.map(personOf) ?? [],
      invited: isLive && link.recipientId ? personOf(link.recipientId) : null,
    };
  });
  return { sport: event.sport, items };
}

/** Choosing someone else ends the link that the first was sent. */
export async function inviteToClaim(
  ctx: Context,
  sender: Viewer,
  code: string,
  { playerId: recipientId, isSameMatch }: { playerId: string } & ClaimAnswer,
): Promise<void> {
  let link = await lockOwnLink(ctx, sender, code);
  if (link.kind !== 'draw') throw notFound('entry');
  const { target } = await openLink(ctx, sender, code);
  if (guestDigestOf(target) !== link.guestDigest) throw deadLink();
  if (recipientId === sender.id) return target.accept(sender, { version: 0, isSameMatch });
  if (link.recipientId === recipientId) return;
  await requirePlayers(ctx, sender, 'approach', [recipientId]);
  const event = await loadVisible(ctx, sender, target.opensId);
  if (accountIdsOf(event.entries).includes(recipientId))
    throw new Refusal('conflict', t('A player can only be entered once.'));
  await spendAllowance(ctx, INVITATIONS_TO_ONE_PLAYER, `${sender.id}:${recipientId}`);

  if (link.recipientId) link = await renew(ctx, link);
  await ctx.db.update(links).set({ recipientId }).where(eq(links.code, link.code));
  await notify(ctx, [recipientId], {
    kind: 'entryInvited',
    actorId: sender.id,
    event,
    link: joinPath(link.code),
  });
}
