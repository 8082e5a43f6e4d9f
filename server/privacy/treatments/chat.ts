import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { messages, threadMembers, threads } from '../../chat/tables';
import type { Context } from '../../context';
import { exportRows, ownRows, type AreaTreatments } from '../treatment';
import { withNames } from '../withNames';

const exportSeats = withNames<typeof threadMembers.$inferSelect>(
  exportRows(threadMembers.userId),
  ({ otherId }) => otherId,
);

/** A chat goes whole, for both players. A room stays, without this member. */
async function leaveThreads({ db, tell }: Context, user: Viewer): Promise<void> {
  const isMine = eq(threadMembers.userId, user.id);
  const memberships = await db.select().from(threadMembers).where(isMine);
  const myChats = db
    .select({ id: threadMembers.threadId })
    .from(threadMembers)
    .where(and(isMine, isNotNull(threadMembers.otherId)));
  await db.delete(threads).where(inArray(threads.id, myChats));
  await db.delete(threadMembers).where(isMine);
  tell(
    memberships.flatMap(({ otherId }) => otherId ?? []),
    { type: 'changed' },
  );
}

export const chatTreatments: AreaTreatments = {
  tables: [
    { table: threadMembers, onExport: exportSeats, onDeletion: leaveThreads },
    ownRows(messages.senderId),
  ],
};
