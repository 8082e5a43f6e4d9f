import { privacyApi } from '@core/api/privacy';
import { randomUUID } from 'node:crypto';
import type { AreaWalk } from '../world';

const own = { access: 'account', adult: 200, youth: 200 } as const;
const refused = { access: 'account', adult: 400, youth: 400 } as const;
const guess = { password: 'a guess', newPassword: 'long enough', address: 'new@example.org' };

export const walk: AreaWalk = async () => [
  { route: privacyApi.changePassword, input: { body: guess }, ...refused },
  { route: privacyApi.changeAddress, input: { body: guess }, ...refused },
  {
    route: privacyApi.finishAddressChange,
    input: { params: { id: randomUUID() }, body: { code: '000000' } },
    ...refused,
  },
  {
    route: privacyApi.undoAddressChange,
    input: { body: { ...guess, token: 'a guess' } },
    ...refused,
    access: 'public',
  },
  { route: privacyApi.signOutEverywhere, ...own },
  // The blocked adult's own rows, such as a match that they logged, name the owner by id.
  { route: privacyApi.exportData, ...own, blocked: 200 },
  { route: privacyApi.exportFile, ...own, blocked: 200 },
  { route: privacyApi.mayExport, ...own },
  { route: privacyApi.deletionWarnings, ...own },
  { route: privacyApi.deleteAccount, input: { body: guess }, ...refused },
];
