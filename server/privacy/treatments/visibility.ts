import { blocks, connections } from '../../visibility/tables';
import { deleteRows, exportRows, type AreaTreatments } from '../treatment';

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
      onExport: exportRows(connections.fromId, connections.toId),
      onDeletion: deleteRows(connections.fromId, connections.toId),
    },
  ],
};
