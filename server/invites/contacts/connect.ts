/** Requests to connect, and their answers. */
import type { ConnectionState } from '@core/api/contacts';
import { notFound, Refusal } from '@core/api/errors';
import type { YesOrNo } from '@core/api/invites';
import { DAYS_BEFORE_ASKING_AGAIN, playerLink, REQUESTS_PER_DAY } from '@core/invites';
import { t } from '@core/language';
import { addDays } from 'date-fns/addDays';
import { sql, type SQL } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import { lockByName } from '../../db/lockByName';
import { preparedQuery, type Given } from '../../db/prepared';
import { notify, withdrawNotices } from '../../notices/notify';
import { markLinksSeen } from '../../seen';
import { requireReach, type ViewerRef } from '../../visibility/reach';
import { connections } from '../../visibility/tables';
import { requirePlayers } from '../requirePlayers';

const REQUEST_ALLOWANCE: Allowance = {
  // eslint-disable-next-line letcord/translated-text -- a stored key
  name: 'connection requests',
  uses: REQUESTS_PER_DAY,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve sent a lot of requests today. Try again tomorrow.'),
};

const between = (a: string | SQL, b: string | SQL): SQL =>
  sql`least(from_id, to_id) = least(${a}::uuid, ${b}::uuid)
    and greatest(from_id, to_id) = greatest(${a}::uuid, ${b}::uuid)`;

const findConnection = preparedQuery(
  (db, { myId, otherId }: Given<Record<'myId' | 'otherId', string>>) =>
    db.select().from(connections).where(between(myId, otherId)),
);

export async function readConnectionState(
  { db, now }: Context,
  myId: string,
  otherId: string,
): Promise<ConnectionState> {
  const [row] = await findConnection(db, { myId, otherId });
  if (!row) return 'none';
  const isMine = row.fromId === myId;
  if (!row.answeredAt) return isMine ? 'asked' : 'asking';
  if (row.status === 'accepted') return 'connected';
  return isMine && now < addDays(row.answeredAt, DAYS_BEFORE_ASKING_AGAIN) ? 'declined' : 'none';
}

/** Locks the pair rather than its row, since two crossing requests start without one. */
async function lockConnection(
  ctx: Context,
  myId: string,
  otherId: string,
): Promise<ConnectionState> {
  await lockByName(ctx.db, `connection ${[myId, otherId].sort().join()}`);
  return readConnectionState(ctx, myId, otherId);
}

export async function loadConnectionState(
  ctx: Context,
  viewer: ViewerRef,
  otherId: string,
): Promise<ConnectionState> {
  await requireReach(ctx, viewer, 'approach', [otherId]);
  return readConnectionState(ctx, viewer.id, otherId);
}

export async function answerRequest(
  ctx: Context,
  viewer: ViewerRef,
  askerId: string,
  status: YesOrNo,
): Promise<void> {
  const state = await lockConnection(ctx, viewer.id, askerId);
  await requireReach(ctx, viewer, 'reply', [askerId]);
  if (state === 'connected' && status === 'accepted') return;
  if (state !== 'asking') throw notFound('request');
  await ctx.db
    .update(connections)
    .set({ status, answeredAt: ctx.now, seenByTo: true })
    .where(between(viewer.id, askerId));
  await markLinksSeen(ctx, viewer.id, [playerLink(askerId)]);
  if (status === 'accepted') {
    await notify(ctx, [askerId], {
      kind: 'connectionAccepted',
      actorId: viewer.id,
      link: playerLink(viewer.id),
    });
  }
  ctx.tell([viewer.id, askerId], { type: 'changed' });
}

function declinedLately(): Refusal {
  return new Refusal(
    'conflict',
    t('Your request was declined. You can ask again {days} days after that.', {
      days: DAYS_BEFORE_ASKING_AGAIN,
    }),
  );
}

export async function requestConnection(
  ctx: Context,
  viewer: ViewerRef,
  otherId: string,
): Promise<ConnectionState> {
  if (otherId === viewer.id) throw new Refusal('invalid', t('You can’t connect with yourself.'));
  const state = await lockConnection(ctx, viewer.id, otherId);
  await requirePlayers(ctx, viewer, 'approach', [otherId]);
  if (state === 'declined') throw declinedLately();
  if (state === 'asking') {
    await answerRequest(ctx, viewer, otherId, 'accepted');
    return 'connected';
  }
  if (state !== 'none') return state;

  await spendAllowance(ctx, REQUEST_ALLOWANCE, viewer.id);
  await ctx.db.delete(connections).where(between(viewer.id, otherId));
  await ctx.db
    .insert(connections)
    .values({ fromId: viewer.id, toId: otherId, status: 'pending', createdAt: ctx.now });
  await notify(ctx, [otherId], {
    kind: 'connectionRequested',
    actorId: viewer.id,
    link: playerLink(viewer.id),
  });
  ctx.tell([viewer.id], { type: 'changed' });
  return 'asked';
}

/** A player's link stands for their request, and following it accepts. It undoes no decline. */
export async function connectAtOnce(
  ctx: Context,
  viewer: ViewerRef,
  senderId: string,
): Promise<void> {
  const state = await lockConnection(ctx, viewer.id, senderId);
  await requireReach(ctx, viewer, 'reply', [senderId]);
  if (state === 'declined') throw declinedLately();
  if (state === 'connected') return;

  await spendAllowance(ctx, REQUEST_ALLOWANCE, viewer.id);
  await ctx.db.delete(connections).where(between(viewer.id, senderId));
  await ctx.db.insert(connections).values({
    fromId: senderId,
    toId: viewer.id,
    status: 'accepted',
    seenByTo: true,
    createdAt: ctx.now,
    answeredAt: ctx.now,
  });
  await notify(ctx, [senderId], {
    kind: 'connectedByLink',
    actorId: viewer.id,
    link: playerLink(viewer.id),
  });
  ctx.tell([viewer.id], { type: 'changed' });
}

/** Ends a connection or a waiting request, and its notices. A decline stays, so its wait can't be dodged. */
export async function disconnect(ctx: Context, viewer: ViewerRef, otherId: string): Promise<void> {
  const state = await lockConnection(ctx, viewer.id, otherId);
  if (state === 'none' || state === 'declined') return;
  await ctx.db.delete(connections).where(between(viewer.id, otherId));
  await withdrawNotices(ctx, [viewer.id], playerLink(otherId));
  await withdrawNotices(ctx, [otherId], playerLink(viewer.id));
}
