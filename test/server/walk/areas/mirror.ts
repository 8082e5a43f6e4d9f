import { mirrorApi } from '@core/api/mirror';
import { randomUUID } from 'node:crypto';
import { SESSION } from '../../../support/mirror/session';
import type { AreaWalk } from '../world';

const own = { access: 'player', adult: 200, youth: 200 } as const;
const hidden = { access: 'player', adult: 404, youth: 404 } as const;

export const walk: AreaWalk = async ({ owner, child }) => {
  const params = { id: randomUUID() };
  for (const player of [owner, child]) await player.call(mirrorApi.save, { params, body: SESSION });
  return [
    { route: mirrorApi.list, ...own },
    { route: mirrorApi.save, input: { params: { id: randomUUID() }, body: SESSION }, ...own },
    { route: mirrorApi.get, input: { params }, ...hidden },
    { route: mirrorApi.remove, input: { params }, ...hidden },
  ];
};
