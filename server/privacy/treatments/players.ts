import { listings, profiles, staleLevels } from '../../players/tables';
import { deleteRows, exportFields, ownRows, type AreaTreatments } from '../treatment';

export const playersTreatments: AreaTreatments = {
  tables: [
    ownRows(profiles.userId),
    {
      table: staleLevels,
      onExport: { because: 'A row only asks for a level to be measured, and lasts a minute.' },
      onDeletion: deleteRows(staleLevels.userId),
    },
    {
      ...ownRows(listings.userId),
      onExport: exportFields(listings.userId, { sport: listings.sport, level: listings.level }),
    },
  ],
};
