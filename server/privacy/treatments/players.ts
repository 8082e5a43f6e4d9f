import { eq } from 'drizzle-orm';
import { listings, profiles } from '../../players/tables';
import { ownRows, type AreaTreatments } from '../treatment';

export const playersTreatments: AreaTreatments = {
  tables: [
    ownRows(profiles.userId),
    {
      ...ownRows(listings.userId),
      onExport: ({ db }, user) =>
        db
          .select({ sport: listings.sport, level: listings.level })
          .from(listings)
          .where(eq(listings.userId, user.id)),
    },
  ],
};
