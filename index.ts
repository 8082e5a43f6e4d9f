/** The production entry of the app. */
import { startApp } from '@/startApp';
import { buildConfig } from '@/services/device/buildConfig';

startApp({ apiUrl: buildConfig.apiUrl });
