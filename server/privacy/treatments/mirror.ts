import type { AreaTreatments } from '../treatment';

export const mirrorTreatments: AreaTreatments = { tables: [] };
