import { eq } from 'drizzle-orm';
import { photos } from '../../photos/tables';
import { ownRows, type AreaTreatments } from '../treatment';

export const photosTreatments: AreaTreatments = {
  tables: [
    {
      ...ownRows(photos.ownerId),
      async onExport({ db }, user) {
        const owned = await db
          .select({ id: photos.id, createdAt: photos.createdAt, large: photos.large })
          .from(photos)
          .where(eq(photos.ownerId, user.id));
        return owned.map(({ large, ...photo }) => ({
          ...photo,
          image: `data:image/webp;base64,${large.toString('base64')}`,
        }));
      },
    },
  ],
};
