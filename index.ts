/** The production entry of the app. */
import { startApp } from '@/startApp';
import { buildConfig } from '@/services/device/buildConfig';
import { platformHealthStore } from '@/services/health/platformHealthStore';
import { deviceStoreAge } from '@/services/storeAge/deviceStoreAge';

startApp({
  apiUrl: buildConfig.apiUrl,
  healthStore: platformHealthStore,
  storeAge: deviceStoreAge,
});
