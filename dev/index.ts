/** The dev entry of the app. */
import { startApp } from '@/startApp';
import { devApiUrl } from './app/devApiUrl';
import { localClubParts } from './app/localClubParts';
import { localPushParts } from './app/localPushParts';

startApp({ apiUrl: devApiUrl(), ...localClubParts, ...localPushParts });
