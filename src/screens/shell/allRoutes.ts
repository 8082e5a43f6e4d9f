import { t } from '@core/language';
import { accountsScreens } from '../accounts/routes';
import { americanosScreens } from '../americanos/routes';
import { chatScreens } from '../chat/routes';
import { clubScreens } from '../club/routes';
import { courtsScreens } from '../courts/routes';
import { invitesScreens } from '../invites/routes';
import { legalScreens } from '../legal/routes';
import { linksScreens } from '../links/routes';
import { matchesScreens } from '../matches/routes';
import { mirrorScreens } from '../mirror/routes';
import { moderationScreens } from '../moderation/routes';
import { playersScreens } from '../players/routes';
import { privacyScreens } from '../privacy/routes';
import { profileScreens } from '../profile/routes';
import { scoreboardScreens } from '../scoreboard/routes';
import { tournamentsScreens } from '../tournaments/routes';
import { youthScreens } from '../youth/routes';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    NotFound: undefined;
  }
}

export const SCREENS: Required<ScreenTable> = {
  Home: { path: '', title: () => t('Home'), access: 'active' },
  ...accountsScreens,
  ...profileScreens,
  ...playersScreens,
  ...courtsScreens,
  ...matchesScreens,
  ...scoreboardScreens,
  ...invitesScreens,
  ...chatScreens,
  ...tournamentsScreens,
  ...americanosScreens,
  ...linksScreens,
  ...mirrorScreens,
  ...clubScreens,
  ...youthScreens,
  ...privacyScreens,
  ...moderationScreens,
  ...legalScreens,
  NotFound: { path: '*', title: () => t('Not found'), access: 'public' },
};
