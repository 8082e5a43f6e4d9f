/** Each city has one room for all its members, opened by the first to join. A trigger takes out whoever moves away. */
import type { Channel } from '@core/api/club/groups';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { joinRoom, leaveRoom, openRoom, roomActivity } from '../../chat/rooms';
import { threadMembers } from '../../chat/tables';
import type { Context } from '../../context';
import { lockByName } from '../../db/lockByName';
import { cityChannels } from '../tables';

async function joinedChannel(
  { db }: Context,
  userId: string,
): Promise<typeof cityChannels.$inferSelect | undefined> {
  const [row] = await db
    .select({ channel: cityChannels })
    .from(cityChannels)
    .innerJoin(
      threadMembers,
      and(eq(threadMembers.threadId, cityChannels.threadId), eq(threadMembers.userId, userId)),
    );
  return row?.channel;
}

export async function loadChannel(ctx: Context, viewer: Viewer): Promise<Channel> {
  const joined = await joinedChannel(ctx, viewer.id);
  if (!joined) return { threadId: null, unread: 0 };
  const activityOf = await roomActivity(ctx, viewer, [joined.threadId]);
  return { ...joined, ...activityOf(joined.threadId) };
}

async function roomOfCity(ctx: Context, cityId: number): Promise<string> {
  await lockByName(ctx.db, `channel ${cityId}`);
  const [known] = await ctx.db.select().from(cityChannels).where(eq(cityChannels.cityId, cityId));
  if (known) return known.threadId;
  const threadId = await openRoom(ctx);
  await ctx.db.insert(cityChannels).values({ cityId, threadId });
  return threadId;
}

export async function leaveChannel(ctx: Context, userId: string): Promise<void> {
  const joined = await joinedChannel(ctx, userId);
  if (joined) await leaveRoom(ctx, joined.threadId, userId);
}

/** Returns the channel's thread id. */
export async function joinChannel(ctx: Context, viewer: Viewer): Promise<string> {
  const threadId = await roomOfCity(ctx, viewer.city.id);
  await joinRoom(ctx, threadId, viewer.id);
  return threadId;
}
