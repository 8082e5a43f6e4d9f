import { omit } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { blocks, connections } from '../../visibility/tables';
import { deleteRows, exportRows, type AreaTreatments } from '../treatment';

/** The other player's name is theirs, and they may be out of reach by now. */
async function exportConnections(ctx: Context, user: Viewer): Promise<object[]> {
  const rows = await exportRows(connections.fromId, connections.toId)(ctx, user);
  return rows.map((row) => omit(row as typeof connections.$inferSelect, ['fromName', 'toName']));
}

export const visibilityTreatments: AreaTreatments = {
  tables: [
    {
      table: blocks,
      // Nobody learns who has blocked them.
      onExport: exportRows(blocks.blockerId),
      onDeletion: deleteRows(blocks.blockerId, blocks.blockedId),
    },
    {
      table: connections,
      onExport: exportConnections,
      onDeletion: deleteRows(connections.fromId, connections.toId),
    },
  ],
};
