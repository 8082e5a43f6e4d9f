import { listings, profiles } from '../../players/tables';
import { exportFields, ownRows, type AreaTreatments } from '../treatment';

export const playersTreatments: AreaTreatments = {
  tables: [
    ownRows(profiles.userId),
    {
      ...ownRows(listings.userId),
      onExport: exportFields(listings.userId, { sport: listings.sport, level: listings.level }),
    },
  ],
};
