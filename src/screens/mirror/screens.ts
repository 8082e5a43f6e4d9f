import { t } from '@core/language';
import { loadedOnOpening } from '@/components/common/frames/loadedOnOpening';
import { laterPart } from '@/services/loading/laterPart';

export { default as Mirror } from './MirrorScreen';
export { default as MirrorSession } from './MirrorSessionScreen';

const title = (): string => t('Court mirror');
const cameraScreens = laterPart(() => import('./cameraScreens'));

export const MirrorSetup = loadedOnOpening(cameraScreens, 'MirrorSetupScreen', title);
export const MirrorLive = loadedOnOpening(cameraScreens, 'MirrorLiveScreen', title);
