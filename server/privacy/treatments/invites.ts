import { eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { boxOpenings, invites, seats } from '../../invites/tables';
import { withdrawFromAll } from '../../invites/withdraw';
import { calendarAddresses, skippedFixtures } from '../../schedule/tables';
import { deleteRows, exportRows, ownRows, type AreaTreatments } from '../treatment';

async function leaveInvites(ctx: Context, user: Viewer): Promise<void> {
  await withdrawFromAll(ctx, user);
  await ctx.db.delete(seats).where(eq(seats.userId, user.id));
}

export const invitesTreatments: AreaTreatments = {
  tables: [
    { table: seats, onExport: exportRows(seats.userId), onDeletion: leaveInvites },
    {
      table: invites,
      onExport: exportRows(invites.hostId),
      // The row stays, for the other players' notice of the cancellation to open.
      onDeletion: ({ db }, user) =>
        db.update(invites).set({ note: '' }).where(eq(invites.hostId, user.id)),
    },
    ownRows(boxOpenings.userId),
    ownRows(skippedFixtures.userId),
    {
      table: calendarAddresses,
      onExport: { because: 'It is a secret, which the Schedule screen shows.' },
      onDeletion: deleteRows(calendarAddresses.userId),
    },
  ],
};
