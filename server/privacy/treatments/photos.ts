import { eq, sql } from 'drizzle-orm';
import { photos } from '../../photos/tables';
import { readInBatches } from '../readInBatches';
import { ownRows, type AreaTreatments, type Export } from '../treatment';

// PostgreSQL breaks its Base64 into lines.
const image = sql`'data:image/webp;base64,' || replace(encode(${photos.large}, 'base64'), chr(10), '')`;

const exportPhotos: Export = (ctx, user) =>
  readInBatches(ctx, {
    table: photos,
    where: eq(photos.ownerId, user.id),
    fields: { id: photos.id, createdAt: photos.createdAt, image },
    rowsAtOnce: 1,
  });

export const photosTreatments: AreaTreatments = {
  tables: [{ ...ownRows(photos.ownerId), onExport: exportPhotos }],
};
