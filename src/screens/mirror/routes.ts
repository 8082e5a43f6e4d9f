import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Mirror: undefined;
    MirrorSetup: undefined;
    MirrorLive: undefined;
    MirrorSession: { id: string };
  }
}

const title = (): string => t('Court mirror');

export const mirrorScreens = {
  Mirror: { path: 'mirror', title, access: 'player' },
  MirrorSetup: { path: 'mirror/new', canTurn: true, title, access: 'player' },
  MirrorLive: { path: 'mirror/live', canTurn: true, title, access: 'player' },
  MirrorSession: {
    path: 'mirror/sessions/:id',
    title: () => t('Session summary'),
    access: 'player',
  },
} satisfies ScreenTable;
