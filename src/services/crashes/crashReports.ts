import { useSession } from '@/stores/session';
import { buildConfig } from '../device/buildConfig';
import { loadBugsnag, notifyBugsnag, startBugsnag } from './bugsnag';

/** Sends unhandled errors with the app's version and the user's id, and nothing else. */
export function startCrashReports(): void {
  if (!buildConfig.bugsnagKey) return;
  startBugsnag({
    apiKey: buildConfig.bugsnagKey,
    appVersion: buildConfig.version,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    ...{ collectUserIp: false, generateAnonymousId: false },
    onError(event) {
      event.setUser(useSession.getState().account?.id);
      event.app = { version: buildConfig.version };
      event.device = {};
      event.request = { clientIp: '[REDACTED]' };
      event.context = undefined;
      for (const section of ['app', 'device', 'script']) event.clearMetadata(section);
    },
  });
}

export const loadCrashReports = loadBugsnag;

export function reportCrash(error: unknown): void {
  notifyBugsnag(error as Error);
}
