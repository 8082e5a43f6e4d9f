import { t } from '@core/language';
import { loadedOnOpening } from '@/components/common/frames/loadedOnOpening';
import type { ScreenTable } from '@/navigation/types';
import MirrorScreen from './MirrorScreen';
import MirrorSessionScreen from './MirrorSessionScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Mirror: undefined;
    MirrorSetup: undefined;
    MirrorLive: undefined;
    MirrorSession: { id: string };
  }
}

const title = (): string => t('Court mirror');
const cameraScreens = () => import('./cameraScreens');

export const mirrorScreens = {
  Mirror: { path: 'mirror', title, access: 'player', screen: MirrorScreen },
  MirrorSetup: {
    path: 'mirror/new',
    canTurn: true,
    title,
    access: 'player',
    screen: loadedOnOpening(title, async () => (await cameraScreens()).MirrorSetupScreen),
  },
  MirrorLive: {
    path: 'mirror/live',
    canTurn: true,
    title,
    access: 'player',
    screen: loadedOnOpening(title, async () => (await cameraScreens()).MirrorLiveScreen),
  },
  MirrorSession: {
    path: 'mirror/sessions/:id',
    title: () => t('Session summary'),
    access: 'player',
    screen: MirrorSessionScreen,
  },
} satisfies ScreenTable;
