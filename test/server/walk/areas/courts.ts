import { courtsApi } from '@core/api/courts';
import { randomUUID } from 'node:crypto';
import type { AreaWalk } from '../world';

export const walk: AreaWalk = async () => [
  { route: courtsApi.list, access: 'active', adult: 200, youth: 200 },
  {
    route: courtsApi.forecast,
    input: { params: { id: randomUUID() } },
    access: 'active',
    adult: 404,
    youth: 404,
  },
];
