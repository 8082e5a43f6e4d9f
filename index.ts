/** The production entry of the app. */
import { startApp } from '@/startApp';
import { buildConfig } from '@/services/device/buildConfig';
import { platformHealthStore } from '@/services/health/platformHealthStore';

startApp({ apiUrl: buildConfig.apiUrl, healthStore: platformHealthStore });
