import type { AreaTreatments } from '../treatment';

export const tournamentsTreatments: AreaTreatments = { tables: [] };
