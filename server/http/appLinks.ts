import { appLinksApi } from '@core/api/appLinks';
import { APP_ID, APP_LINK_PATHS } from '@core/appLinks';
import { route, type Route } from './route';

const components = APP_LINK_PATHS.flatMap((path) => [{ '/': path }, { '/': `${path}/*` }]);

export const appLinkRoutes: Route[] = [
  route(appLinksApi.apple, async ({ settings: { APPLE_TEAM_ID } }) => ({
    applinks: {
      details: APPLE_TEAM_ID ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] : [],
    },
  })),
  route(appLinksApi.android, async ({ settings: { ANDROID_CERT_FINGERPRINTS } }) => {
    if (!ANDROID_CERT_FINGERPRINTS) return [];
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }),
];
