import { accountsApi } from '@core/api/accounts';
import { appLinksApi } from '@core/api/appLinks';
import { citiesApi } from '@core/api/cities';
import { serviceApi } from '@core/api/service';
import { randomUUID } from 'node:crypto';
import { CITIES } from '../../../support/database';
import type { AreaWalk } from '../world';

const open = { access: 'public', adult: 200, youth: 200 } as const;
const refused = { access: 'public', adult: 400, youth: 400 } as const;
const guess = { params: { id: randomUUID() }, body: { code: '000000' } };
const newAddress = () => `${randomUUID()}@example.org`;

export const walk: AreaWalk = async () => [
  { route: serviceApi.health, ...open },
  { route: serviceApi.about, ...open },
  { route: serviceApi.openApi, ...open },
  { route: appLinksApi.apple, ...open },
  { route: appLinksApi.android, ...open },
  { route: citiesApi.search, input: { query: { name: 'lis' } }, ...open },
  { route: citiesApi.nearest, input: { query: { lat: 38.7, lng: -9.1 } }, ...open },
  {
    route: accountsApi.signUp,
    input: () => ({
      body: {
        name: 'New',
        address: newAddress(),
        password: 'long enough',
        birthDate: '1990-01-01',
        cityId: CITIES.lisbon,
        sports: [],
      },
    }),
    ...open,
  },
  { route: accountsApi.finishSignUp, input: guess, ...refused },
  {
    route: accountsApi.signIn,
    input: () => ({ body: { address: newAddress(), password: 'a guess' } }),
    ...refused,
  },
  { route: accountsApi.requestCode, input: () => ({ body: { address: newAddress() } }), ...open },
  { route: accountsApi.signInWithCode, input: guess, ...refused },
  { route: accountsApi.me, access: 'account', adult: 200, youth: 200 },
  { route: accountsApi.signOut, access: 'account', adult: 200, youth: 200 },
];
