import type { Area } from './area';
import { accountsArea } from './accounts/area';
import { americanosArea } from './americanos/area';
import { chatArea } from './chat/area';
import { citiesArea } from './cities/area';
import { clubArea } from './club/area';
import { courtsArea } from './courts/area';
import { guardiansArea } from './guardians/area';
import { invitesArea } from './invites/area';
import { linksArea } from './links/area';
import { matchesArea } from './matches/area';
import { matchLogArea } from './matchLog/area';
import { mirrorArea } from './mirror/area';
import { moderationArea } from './moderation/area';
import { noticesArea } from './notices/area';
import { playersArea } from './players/area';
import { privacyArea } from './privacy/area';
import { rankingArea } from './ranking/area';
import { repeatsArea } from './repeats/area';
import { scheduleArea } from './schedule/area';
import { tournamentsArea } from './tournaments/area';
import { unsubscribeArea } from './unsubscribe/area';
import { serviceArea } from './http/service';

export const AREAS: Area[] = [
  serviceArea,
  repeatsArea,
  citiesArea,
  accountsArea,
  noticesArea,
  unsubscribeArea,
  playersArea,
  courtsArea,
  rankingArea,
  matchesArea,
  invitesArea,
  chatArea,
  tournamentsArea,
  americanosArea,
  mirrorArea,
  clubArea,
  matchLogArea,
  scheduleArea,
  linksArea,
  guardiansArea,
  privacyArea,
  moderationArea,
];
