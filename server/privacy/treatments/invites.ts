import type { AreaTreatments } from '../treatment';

export const invitesTreatments: AreaTreatments = { tables: [] };
