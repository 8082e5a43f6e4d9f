import { t } from '@core/language';
import type { LinkKind } from '@core/links';
import type { ScreenTable } from '@/navigation/types';
import EventGuestsScreen from './EventGuestsScreen';
import JoinScreen from './JoinScreen';
import ShareLinkScreen from './ShareLinkScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Join: { code: string };
    ShareLink: { kind: LinkKind; id: string; position?: string };
    EventGuests: { id: string };
  }
}

export const linksScreens = {
  Join: { path: 'join/:code', title: () => t('Invitation'), access: 'public', screen: JoinScreen },
  ShareLink: {
    path: 'share/:kind/:id',
    title: () => t('Share'),
    access: 'adult',
    screen: ShareLinkScreen,
  },
  EventGuests: {
    path: 'tournaments/:id/guests',
    title: () => t('Match names to accounts'),
    access: 'adult',
    screen: EventGuestsScreen,
  },
} satisfies ScreenTable;
