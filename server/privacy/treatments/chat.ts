import type { AreaTreatments } from '../treatment';

export const chatTreatments: AreaTreatments = { tables: [] };
