import type { AreaTreatments } from '../treatment';

export const clubTreatments: AreaTreatments = { tables: [] };
