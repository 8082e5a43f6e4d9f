import { mirrorSessions } from '../../mirror/tables';
import { ownRows, type AreaTreatments } from '../treatment';

export const mirrorTreatments: AreaTreatments = { tables: [ownRows(mirrorSessions.userId)] };
