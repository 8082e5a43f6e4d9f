import { accountsApi } from '@core/api/accounts';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { readFileSync } from 'node:fs';
import type { AreaWalk } from '../world';

const own = { access: 'active', adult: 200, youth: 200 } as const;
const adultsOnly = { access: 'active', adult: 200, youth: 404 } as const;
const youthOnly = { access: 'active', adult: 404, youth: 200 } as const;
const photo = { body: { base64: readFileSync('assets/favicon.png', 'base64') } };
const report = { reason: 'spam' };

export const walk: AreaWalk = async ({ owner, child }) => {
  await child.call(profileApi.setPhoto, photo);
  child.photoId = (await child.call(accountsApi.me)).photoId;
  return [
    { route: profileApi.get, ...own },
    { route: profileApi.update, input: { body: { pace: 'fast' } }, ...own },
    { route: profileApi.preferences, ...own },
    {
      route: profileApi.updatePreferences,
      input: { body: { isHidden: false } },
      ...own,
      access: 'account',
    },
    { route: profileApi.setPhoto, input: photo, ...own },
    { route: profileApi.removePhoto, ...own },
    { route: profileApi.portrait, input: { params: { id: child.photoId } }, ...youthOnly },
    { route: playersApi.search, input: { query: { sport: 'tennis' } }, ...own },
    { route: playersApi.radar, input: { query: { sport: 'tennis' } }, ...own, access: 'player' },
    { route: playersApi.profile, input: { params: { id: owner.id } }, ...adultsOnly },
    { route: playersApi.profile, input: { params: { id: child.id } }, ...youthOnly },
    {
      route: playersApi.report,
      input: { params: { id: owner.id }, body: report },
      ...adultsOnly,
      blocked: 200,
    },
    { route: playersApi.report, input: { params: { id: child.id }, body: report }, ...youthOnly },
  ];
};
