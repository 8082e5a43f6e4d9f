/** A user's place in a thread, and what it lets them do. */
import type { Pool } from '@core/age';
import { accessRefusal } from '@core/api/access';
import type { Destination } from '@core/api/chat';
import { notFound } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import {
  VIEWER_PLACEHOLDER,
  onlyConnectionsReason,
  takesMessagesFrom,
  type ViewerRef,
} from '../visibility/reach';
import { loadThreadGames, type ThreadGame } from './gameThreads';
import { otherColumns, type OtherRow } from './other';
import { messages, threadMembers, threads } from './tables';

export interface ThreadMembership {
  threadId: string;
  pool: Pool;
  lastNumber: number;
  readNumber: number;
  isReminded: boolean;
  game: ThreadGame | null;
  /** This and what follows are set only in a chat between two. */
  other: OtherRow | null;
  otherReadNumber: number | null;
  /** The other player takes the viewer's messages, or has written here themselves. */
  isWelcome: boolean | null;
}

/** Of someone in a game, until a message reaches them. */
const NOTHING_RECEIVED = {
  lastNumber: 0,
  readNumber: 0,
  isReminded: false,
  other: null,
  otherReadNumber: null,
  isWelcome: null,
};

export const isRoom = ({ other, game }: ThreadMembership): boolean => !other && !game;

export function pairKeyOf(viewer: ViewerRef, playerId: string): string {
  return [viewer.pool, ...[viewer.id, playerId].sort()].join(' ');
}

const opposite = alias(threadMembers, 'opposite');

const [byThread, byPair] = (['id', 'pairKey'] as const).map((key) =>
  preparedOnce((db) =>
    db
      .select({
        threadId: threads.id,
        pool: threads.pool,
        isOfGame: threads.isOfGame,
        lastNumber: sql<number>`coalesce(${threadMembers.lastNumber}, ${threads.lastNumber})`,
        readNumber: threadMembers.readNumber,
        isReminded: threadMembers.isReminded,
        other: otherColumns,
        otherReadNumber: opposite.readNumber,
        isWelcome: sql<boolean | null>`${takesMessagesFrom(VIEWER_PLACEHOLDER)} or exists (
          select from ${messages}
          where ${messages.threadId} = ${threads.id} and ${messages.senderId} = ${users.id})`,
      })
      .from(threads)
      .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
      .leftJoin(users, eq(users.id, threadMembers.otherId))
      .leftJoin(opposite, and(eq(opposite.threadId, threads.id), eq(opposite.userId, users.id)))
      .where(
        and(
          eq(threadMembers.userId, VIEWER_PLACEHOLDER.id),
          eq(threads[key], sql.placeholder('key')),
        ),
      )
      .prepare(`thread_membership_by_${key}`),
  ),
);

export async function findMembership(
  ctx: Context,
  viewer: Viewer,
  at: Destination,
): Promise<ThreadMembership | null> {
  const [stored] = await ('threadId' in at
    ? byThread(ctx.db).execute({ ...viewer, key: at.threadId })
    : byPair(ctx.db).execute({ ...viewer, key: pairKeyOf(viewer, at.playerId) }));
  if (stored && !stored.isOfGame) {
    const refusal = stored.other ? null : accessRefusal('member', viewer);
    if (refusal) throw refusal;
    return { ...stored, game: null };
  }
  if (!('threadId' in at)) return null;

  const game = (await loadThreadGames(ctx, viewer, [at.threadId])).get(at.threadId);
  if (game && stored) return { ...stored, game };
  return game?.inviteId ? { ...NOTHING_RECEIVED, ...at, pool: game.pool, game } : null;
}

export async function requireMembership(
  ctx: Context,
  viewer: Viewer,
  at: Destination,
): Promise<ThreadMembership> {
  const membership = await findMembership(ctx, viewer, at);
  if (!membership) throw notFound('chat');
  return membership;
}

/** Why the viewer can't write here, or null. Being blocked reads like any other absence. */
export function closedReason(
  viewer: Viewer,
  { pool, game, other, isWelcome }: ThreadMembership,
): string | null {
  if (pool !== viewer.pool)
    return t('This chat closed when your age group changed. You can still read it.');
  if (game && !game.inviteId)
    return t('You’re no longer in this game. You can still read what you got.');
  if (game?.isOver) return t('This game is over. You can still read its chat.');
  if (!other) return null;
  if (other.isBlockedByMe) return t('You blocked this player.');
  if (!other.isInReach) return t('This player can’t be messaged any more.');
  return isWelcome ? null : onlyConnectionsReason(other.name);
}
