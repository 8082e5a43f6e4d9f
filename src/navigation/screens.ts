import { accountsScreens } from '@/screens/accounts/routes';
import { chatScreens } from '@/screens/chat/routes';
import { clubScreens } from '@/screens/club/routes';
import { courtsScreens } from '@/screens/courts/routes';
import { invitesScreens } from '@/screens/invites/routes';
import { legalScreens } from '@/screens/legal/routes';
import { matchesScreens } from '@/screens/matches/routes';
import { mirrorScreens } from '@/screens/mirror/routes';
import { moderationScreens } from '@/screens/moderation/routes';
import { playersScreens } from '@/screens/players/routes';
import { privacyScreens } from '@/screens/privacy/routes';
import { profileScreens } from '@/screens/profile/routes';
import { tournamentsScreens } from '@/screens/tournaments/routes';
import { youthScreens } from '@/screens/youth/routes';
import NotFoundScreen from '@/screens/shell/NotFoundScreen';
import HomeTabs from './HomeTabs';
import type { ScreenTable } from './types';

declare module './types' {
  interface ScreenParams {
    NotFound: undefined;
  }
}

export const SCREENS: Required<ScreenTable> = {
  Home: { path: '', title: 'Home', access: 'active', screen: HomeTabs },
  ...accountsScreens,
  ...profileScreens,
  ...playersScreens,
  ...courtsScreens,
  ...matchesScreens,
  ...invitesScreens,
  ...chatScreens,
  ...tournamentsScreens,
  ...mirrorScreens,
  ...clubScreens,
  ...youthScreens,
  ...privacyScreens,
  ...moderationScreens,
  ...legalScreens,
  NotFound: { path: '*', title: 'Not found', access: 'public', screen: NotFoundScreen },
};
