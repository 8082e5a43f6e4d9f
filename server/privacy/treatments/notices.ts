import { notices } from '../../notices/tables';
import { ownRows, type AreaTreatments } from '../treatment';

/** Others' notices about the user hold no name, and go on to read "Former user". */
export const noticesTreatments: AreaTreatments = { tables: [ownRows(notices.userId)] };
