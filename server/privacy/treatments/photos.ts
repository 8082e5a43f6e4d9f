import { eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { photos } from '../../photos/tables';
import { ownRows, type AreaTreatments } from '../treatment';

async function exportPhotos({ db }: Context, user: Viewer): Promise<object[]> {
  const owned = await db
    .select({ id: photos.id, createdAt: photos.createdAt, large: photos.large })
    .from(photos)
    .where(eq(photos.ownerId, user.id));
  return owned.map(({ large, ...photo }) => ({
    ...photo,
    image: `data:image/webp;base64,${large.toString('base64')}`,
  }));
}

export const photosTreatments: AreaTreatments = {
  tables: [{ ...ownRows(photos.ownerId), onExport: exportPhotos }],
};
