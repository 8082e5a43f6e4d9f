import type { AreaTreatments } from '../treatment';

export const matchesTreatments: AreaTreatments = { tables: [] };
