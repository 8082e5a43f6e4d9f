import { t } from '@core/language';
import type { LinkKind } from '@core/links';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Join: { code: string };
    ShareLink: { kind: LinkKind; id: string; position?: string };
    EventGuests: { id: string };
  }
}

export const linksScreens = {
  Join: { path: 'join/:code', title: () => t('Invitation'), access: 'public' },
  ShareLink: { path: 'share/:kind/:id', title: () => t('Share'), access: 'adult' },
  EventGuests: {
    path: 'tournaments/:id/guests',
    title: () => t('Match names to accounts'),
    access: 'adult',
  },
} satisfies ScreenTable;
