/** Matching an event's guests to accounts. A match is an invitation: the place stays a guest's until it is claimed. */
import { notFound, Refusal } from '@core/api/errors';
import type { ListedGuest } from '@core/api/links';
import { t } from '@core/language';
import { joinPath } from '@core/links';
import type { Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import { and, eq, sql } from 'drizzle-orm';
import { compact, groupBy, keyBy, mapValues, pick } from 'es-toolkit';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import type { ClaimAnswer } from '../matches/claim';
import { notify } from '../notices/notify';
import { listings } from '../players/tables';
import { loadVisible, requireOrganiser } from '../tournaments/access';
import { INVITATIONS_TO_ONE_PLAYER } from '../tournaments/entries/insert';
import { accountIdsOf, type StoredEvent } from '../tournaments/stored';
import { describePeople } from '../visibility/people';
import { findable, VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { requirePlayers } from '../invites/requirePlayers';
import { guestDigestOf, openLink } from './open';
import { lockOwnLink, renew } from './own';
import { links } from '../visibility/tables';
import { loadShareable } from './targets/event';
import { deadLink } from './targets/target';

const MOST_NAMESAKES = 3;

interface NameSearch extends ViewerRef, Pick<StoredEvent, 'cityId' | 'sport'> {
  names: string[];
  enteredIds: string[];
}

const findListingsNamed = preparedQuery((db, given: Given<NameSearch>) =>
  db
    .select({ id: listings.userId, name: listings.searchName })
    .from(listings)
    .where(
      and(
        eq(listings.cityId, given.cityId),
        eq(listings.sport, given.sport),
        sql`${listings.searchName} = any(${given.names})`,
        sql`${listings.userId} <> all(${given.enteredIds})`,
        findable(VIEWER_PLACEHOLDER, listings),
      ),
    )
    .orderBy(listings.searchName, listings.userId),
);

const findClaimLinks = preparedQuery(
  (db, { senderId, entryIds }: Given<{ senderId: string; entryIds: string[] }>) =>
    db
      .select()
      .from(links)
      .where(
        and(
          eq(links.senderId, senderId),
          eq(links.kind, 'draw'),
          sql`${links.subjectId} = any(${entryIds})`,
        ),
      ),
);

/** The ids of players whom search would find, by their folded names. */
async function findNamesakes(
  { db }: Context,
  viewer: Viewer,
  event: StoredEvent,
  names: string[],
): Promise<Map<string, string[]>> {
  const rows = await findListingsNamed(db, {
    ...pick(viewer, ['id', 'pool']),
    ...pick(event, ['cityId', 'sport']),
    names: compact(names),
    enteredIds: accountIdsOf(event.entries),
  });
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
  const own = await findClaimLinks(ctx.db, { senderId: viewer.id, entryIds });
  const linkAt = keyBy(own, ({ subjectId, position }) => subjectId + position);
  const names = guests.map(({ name }) => foldForSearch(name));
  const namesakes = await findNamesakes(ctx, viewer, event, names);
  const personOf = await describePeople(ctx, viewer, [
    ...compact(own.map(({ recipientId }) => recipientId)),
    ...[...namesakes.values()].flat(),
  ]);
  const items = guests.map(({ entryId, position, name }, at) => {
    const link = linkAt[entryId + position];
    const isLive = link && link.guestDigest === guestDigestOf({ guestName: name });
    return {
      entryId,
      position,
      listedAs: { name, isGuest: true },
      namesakes: namesakes.get(names[at])?.map(personOf) ?? [],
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
