import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { eraseInviteTexts } from '../../invites/eraseInviteTexts';
import {
  boxOpenings,
  gameGuests,
  invites,
  NOTE_AUTHOR_ID,
  regulars,
  seats,
  turnedAway,
} from '../../invites/tables';
import { withdrawFromAll } from '../../invites/withdraw';
import { calendarAddresses, skippedFixtures } from '../../schedule/tables';
import { readInBatches } from '../readInBatches';
import { deleteRows, exportRows, ownRows, type AreaTreatments, type Export } from '../treatment';

async function leaveInvites(ctx: Context, user: Viewer): Promise<void> {
  await withdrawFromAll(ctx, user);
  await ctx.db.delete(seats).where(eq(seats.userId, user.id));
}

/** A note stays its writer's when a game is handed over, and is all of that game that they get. */
const exportInvites: Export = async function* (ctx, { id }) {
  const note = sql`case when ${NOTE_AUTHOR_ID} = ${id} then invites.note else '' end`;
  yield* readInBatches(ctx, {
    table: invites,
    where: eq(invites.hostId, id),
    fields: { ...getTableColumns(invites), note },
  });
  yield* readInBatches(ctx, {
    table: invites,
    where: and(eq(invites.noteById, id), ne(invites.hostId, id)),
    fields: { id: invites.id, note },
  });
};

export const invitesTreatments: AreaTreatments = {
  tables: [
    { table: seats, onExport: exportRows(seats.userId), onDeletion: leaveInvites },
    {
      table: invites,
      onExport: exportInvites,
      // The row stays, for the other players' notice of the cancellation to open.
      onDeletion: (ctx, user) => eraseInviteTexts(ctx, user.id),
    },
    {
      table: gameGuests,
      onExport: exportRows(gameGuests.addedById),
      onDeletion: { because: 'Their names go with the invites’ notes, and their places stay.' },
    },
    ownRows(regulars.userId),
    ownRows(turnedAway.userId),
    ownRows(boxOpenings.userId),
    ownRows(skippedFixtures.userId),
    {
      table: calendarAddresses,
      onExport: { because: 'It is a secret, which the Schedule screen shows.' },
      onDeletion: deleteRows(calendarAddresses.userId),
    },
  ],
};
