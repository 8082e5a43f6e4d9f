/** Americanos as one reader sees them. */
import type {
  Americano,
  AmericanoPlayer,
  americanosApi,
  AmericanoSummary,
} from '@core/api/americanos';
import type { ReplyOf } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import type { Page, Person } from '@core/api/fields';
import { REMOVED_NAME } from '@core/api/texts';
import type { Sport } from '@core/profile';
import { summarise } from '@core/tournament/americano';
import { and, eq, sql } from 'drizzle-orm';
import { type PgColumn } from 'drizzle-orm/pg-core';
import { compact } from 'es-toolkit';
import type { Context } from '../context';
import { olderThan, PAGE_LIMIT, toPage } from '../db/paging';
import { describePeople, nameOnly } from '../visibility/people';
import type { ViewerRef } from '../visibility/reach';
import { holdsOthersScores, mayChange } from './access';
import { findOwnGame, guestsIn, playersIn } from './game';
import { findAmericanos, type StoredAmericano } from './stored';
import { americanoPlayers, americanos } from './tables';

const asGuest = (name: string): AmericanoPlayer['person'] => ({ ...nameOnly(name), isGuest: true });

function toAmericano(
  ctx: Context,
  viewer: ViewerRef,
  stored: StoredAmericano,
  personOf: (userId: string) => Person,
): Americano {
  const isStarter = stored.starterId === viewer.id;
  const slug = viewer.pool === 'adult' ? stored.publicSlug : null;
  return {
    ...stored,
    startedAt: stored.startedAt.toISOString(),
    players: stored.players.map(({ id, hasLeft, userId, name }) => ({
      id,
      hasLeft,
      person: userId ? { ...personOf(userId), isGuest: false } : asGuest(name),
    })),
    isStarter,
    mayChange: mayChange(ctx, viewer, stored),
    mayDelete: isStarter && !holdsOthersScores(stored),
    publicUrl: slug && `${ctx.settings.PUBLIC_URL}/a/${slug}`,
  };
}

export async function presentAmericanos(
  ctx: Context,
  viewer: ViewerRef,
  all: StoredAmericano[],
): Promise<Americano[]> {
  const userIds = all.flatMap(({ players }) => players.map(({ userId }) => userId));
  const personOf = await describePeople(ctx, viewer, compact(userIds));
  return all.map((stored) => toAmericano(ctx, viewer, stored, personOf));
}

export async function presentAmericano(
  ctx: Context,
  viewer: ViewerRef,
  stored: StoredAmericano,
): Promise<Americano> {
  return (await presentAmericanos(ctx, viewer, [stored]))[0];
}

export function toSummary(viewer: ViewerRef, stored: StoredAmericano): AmericanoSummary {
  const own = stored.players.find(({ userId }) => userId === viewer.id);
  return { ...stored, ...summarise(stored, own?.id), startedAt: stored.startedAt.toISOString() };
}

export async function pageOfAmericanos(
  ctx: Context,
  player: ViewerRef,
  { sport, cursor }: { sport?: Sport; cursor?: string },
): Promise<Page<StoredAmericano>> {
  const pageBy = (userId: PgColumn, startedAt: PgColumn, id: PgColumn) =>
    sql`(select ${id} from ${id.table} where ${and(
      eq(userId, player.id),
      sport && sql`(select sport from ${americanos} own where own.id = ${id}) = ${sport}`,
      olderThan(cursor, startedAt, id),
    )} order by ${startedAt} desc, ${id} desc limit ${PAGE_LIMIT})`;
  const started = pageBy(americanos.starterId, americanos.startedAt, americanos.id);
  const { userId, americanoId } = americanoPlayers;
  const played = pageBy(userId, americanoPlayers.startedAt, americanoId);
  const found = await findAmericanos(
    ctx,
    sql`${americanos.id} = any(array(${started} union ${played}))`,
  );
  return toPage(found, ({ startedAt, id }) => [startedAt, id]);
}

export async function showGame(
  ctx: Context,
  viewer: ViewerRef,
  gameId: string,
): Promise<ReplyOf<typeof americanosApi.ofGame>> {
  const game = await findOwnGame(ctx, viewer, gameId);
  if (!game) throw notFound('match');
  const userIds = await playersIn(ctx, gameId);
  const guests = await guestsIn(ctx, gameId);
  const personOf = await describePeople(ctx, viewer, userIds);
  const found = await findAmericanos(ctx, eq(americanos.gameId, gameId));
  return {
    ...game,
    players: [
      ...userIds.map((userId) => ({
        addedById: null,
        person: { ...personOf(userId), isGuest: false },
      })),
      ...guests.map(({ addedById, name }) => ({
        addedById,
        person: asGuest(name || REMOVED_NAME),
      })),
    ],
    items: found.map((stored) => toSummary(viewer, stored)),
  };
}
