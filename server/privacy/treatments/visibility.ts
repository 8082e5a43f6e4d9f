import { eq, getTableColumns, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { blocks, connections } from '../../visibility/tables';
import { readInBatches } from '../readInBatches';
import { deleteRows, exportFields, type AreaTreatments } from '../treatment';
import { withNames } from '../withNames';

/** Without the stored names, since the other player may be out of reach by now. */
const exportConnections = withNames<typeof connections.$inferSelect>(
  (ctx, user) =>
    readInBatches(ctx, {
      table: connections,
      where: or(eq(connections.fromId, user.id), eq(connections.toId, user.id)),
      fields: omit(getTableColumns(connections), ['fromName', 'toName']),
    }),
  ({ fromId, toId }, user) => (fromId === user.id ? toId : fromId),
);

export const visibilityTreatments: AreaTreatments = {
  tables: [
    {
      table: blocks,
      // Nobody learns who has blocked them.
      onExport: withNames(
        exportFields(
          blocks.blockerId,
          omit(getTableColumns(blocks), ['knownNames', 'blockedName']),
        ),
        ({ blockedId }: { blockedId: string }) => blockedId,
      ),
      onDeletion: deleteRows(blocks.blockerId, blocks.blockedId),
    },
    {
      table: connections,
      onExport: exportConnections,
      onDeletion: deleteRows(connections.fromId, connections.toId),
    },
  ],
};
