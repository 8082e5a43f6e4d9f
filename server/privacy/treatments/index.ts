import type { AreaTreatments } from '../treatment';
import { accountsTreatments } from './accounts';
import { americanosTreatments } from './americanos';
import { chatTreatments } from './chat';
import { clubTreatments } from './club';
import { courtsTreatments } from './courts';
import { guardiansTreatments } from './guardians';
import { invitesTreatments } from './invites';
import { linksTreatments } from './links';
import { matchesTreatments } from './matches';
import { mirrorTreatments } from './mirror';
import { noticesTreatments } from './notices';
import { photosTreatments } from './photos';
import { playersTreatments } from './players';
import { reportsTreatments } from './reports';
import { tournamentsTreatments } from './tournaments';
import { visibilityTreatments } from './visibility';

/** In the order of deletion: an area comes before those that its rows refer to. */
export const TREATMENTS: AreaTreatments[] = [
  guardiansTreatments,
  linksTreatments,
  clubTreatments,
  mirrorTreatments,
  americanosTreatments,
  tournamentsTreatments,
  chatTreatments,
  invitesTreatments,
  matchesTreatments,
  courtsTreatments,
  playersTreatments,
  reportsTreatments,
  noticesTreatments,
  photosTreatments,
  visibilityTreatments,
  accountsTreatments,
];
