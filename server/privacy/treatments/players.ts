import { SPORTS } from '@core/profile';
import { markLevelsStale } from '../../players/markLevelsStale';
import { listings, profiles, staleLevels } from '../../players/tables';
import { exportFields, ownRows, type AreaTreatments } from '../treatment';

export const playersTreatments: AreaTreatments = {
  tables: [
    ownRows(profiles.userId),
    {
      table: staleLevels,
      onExport: { because: 'A row only asks for a level to be measured, and lasts a minute.' },
      // The self-ratings go, and opponents' levels rested on them.
      onDeletion: (ctx, user) =>
        markLevelsStale(
          ctx,
          SPORTS.map((sport) => ({ userId: user.id, sport })),
        ),
    },
    {
      ...ownRows(listings.userId),
      onExport: exportFields(listings.userId, { sport: listings.sport, level: listings.level }),
    },
  ],
};
