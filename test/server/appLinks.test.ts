import { APP_LINK_PATHS } from '@core/appLinks';
import { readSettings } from '@server/settings';
import { expect, test } from 'vitest';
import { SCREEN_PATTERNS } from '../support/demoTour';
import { serverForFile } from './serverForFile';

const fingerprint = (pair: string) => Array(32).fill(pair).join(':');
const server = await serverForFile({
  settings: {
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_FINGERPRINTS: `${fingerprint('0a')}, ${fingerprint('B1')}`,
  },
});

/** Both systems refuse a redirect, or another type. */
async function wellKnown(name: string) {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  return response.json();
}

const firstPart = (path: string) => path.match(/\/[\w.-]*/)?.[0];

test('iOS is told which app opens which addresses', async () => {
  const [app] = (await wellKnown('apple-app-site-association')).applinks.details;
  expect(app.appIDs).toEqual(['A1B2C3D4E5.app.letcord']);
  expect(app.components).toEqual(
    expect.arrayContaining([{ '/': '/guardian' }, { '/': '/invites/*' }]),
  );
});

test('Android is told every key that signs the app', async () => {
  expect(await wellKnown('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.letcord',
        sha256_cert_fingerprints: [fingerprint('0A'), fingerprint('B1')],
      },
    },
  ]);
});

test('a SHA-1 fingerprint stops the server from starting', () => {
  const ANDROID_CERT_FINGERPRINTS = fingerprint('0A').slice(0, 59);
  expect(() => readSettings({ ANDROID_CERT_FINGERPRINTS })).toThrow(/must be SHA-256/);
});

test('APP_LINK_PATHS has every screen but the legal texts, and none of the server’s pages', () => {
  const screens = new Set(SCREEN_PATTERNS.map(firstPart));
  expect(screens).toEqual(new Set([...APP_LINK_PATHS, '/about', '/contact', '/privacy', '/terms']));
  expect(server.routes.filter((route) => screens.has(firstPart(route)))).toEqual([]);
});
