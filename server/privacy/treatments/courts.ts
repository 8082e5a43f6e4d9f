import type { AreaTreatments } from '../treatment';

export const courtsTreatments: AreaTreatments = { tables: [] };
