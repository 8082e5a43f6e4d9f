import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { links } from '../../visibility/tables';
import { deleteRows, exportFields, type AreaTreatments } from '../treatment';

export const linksTreatments: AreaTreatments = {
  tables: [
    {
      table: links,
      onExport: exportFields(
        links.senderId,
        pick(getTableColumns(links), ['kind', 'subjectId', 'showsName', 'showsPlace']),
      ),
      onDeletion: deleteRows(links.senderId, links.recipientId),
    },
  ],
};
