/** The dev entry of the app. */
import { deviceStoreAge } from '@/services/storeAge/deviceStoreAge';
import { startApp } from '@/startApp';
import { devApiUrl } from './app/devApiUrl';
import { localClubParts } from './app/localClubParts';
import { localPushParts } from './app/localPushParts';
import { localStoreAge } from './app/localStoreAge';

startApp({
  apiUrl: devApiUrl(),
  storeAge: deviceStoreAge ?? localStoreAge,
  ...localClubParts,
  ...localPushParts,
});
