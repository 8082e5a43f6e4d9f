import { eq } from 'drizzle-orm';
import { boxOpenings, invites, seats } from '../../invites/tables';
import { withdrawFromAll } from '../../invites/withdraw';
import { deleteRows, exportRows, ownRows, type AreaTreatments } from '../treatment';

export const invitesTreatments: AreaTreatments = {
  tables: [
    {
      table: seats,
      onExport: exportRows(seats.userId),
      onDeletion: async (ctx, user) => {
        await withdrawFromAll(ctx, user);
        await deleteRows(seats.userId)(ctx, user);
      },
    },
    {
      table: invites,
      onExport: exportRows(invites.hostId),
      // The row stays, for the other players' notice of the cancellation to open.
      onDeletion: ({ db }, user) =>
        db.update(invites).set({ note: '' }).where(eq(invites.hostId, user.id)),
    },
    ownRows(boxOpenings.userId),
  ],
};
