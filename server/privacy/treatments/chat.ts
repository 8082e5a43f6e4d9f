import { and, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import { messages, threadMembers, threads } from '../../chat/tables';
import type { Context } from '../../context';
import { exportFields, exportRows, ownRows, type AreaTreatments } from '../treatment';
import { withNames } from '../withNames';

const exportSeats = withNames<typeof threadMembers.$inferSelect>(
  exportRows(threadMembers.userId),
  ({ otherId }) => otherId,
);

/** A chat goes whole, for both players. Any other thread stays, without this member. */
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
    {
      ...ownRows(messages.senderId),
      // Whom a message didn't reach would give a block away.
      onExport: exportFields(messages.senderId, omit(getTableColumns(messages), ['readerIds'])),
    },
  ],
};
