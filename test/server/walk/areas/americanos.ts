import { americanosApi } from '@core/api/americanos';
import {
  americanoBody,
  gameOf,
  GUESTS,
  readAs,
  scoreOf,
  startWith,
} from '../../../support/americanos';
import type { AreaWalk, Expectation } from '../world';

const hidden = { access: 'active', adult: 404, youth: 404 } as const;

export const walk: AreaWalk = async ({ owner, partner, child }) => {
  const gameId = (await gameOf(owner, [partner])).id;
  const adults = await startWith(owner, [owner, partner, 'Bia', 'Caio'], { gameId });
  await owner.call(americanosApi.setLink, { params: adults, body: { isOn: true } });
  const slug = (await readAs(owner, adults)).publicUrl!.split('/').at(-1);

  const aboutEach = [adults, await startWith(child)].flatMap((americano): Expectation[] => {
    const params = { id: americano.id };
    return [
      { route: americanosApi.get, input: { params }, ...hidden },
      { route: americanosApi.remove, input: { params }, ...hidden },
      {
        route: americanosApi.change,
        input: { params, body: { change: scoreOf(americano, 0, 1) } },
        ...hidden,
      },
      {
        route: americanosApi.setLink,
        input: { params, body: { isOn: true } },
        access: 'adult',
        adult: 404,
        youth: 403,
      },
    ];
  });
  const start = { route: americanosApi.start, access: 'player' } as const;
  return [
    ...aboutEach,
    { ...start, input: () => ({ body: americanoBody(GUESTS) }), adult: 200, youth: 200 },
    { ...start, input: { body: americanoBody(GUESTS, { gameId }) }, adult: 404, youth: 404 },
    { route: americanosApi.mine, access: 'active', adult: 200, youth: 200 },
    { route: americanosApi.ofGame, input: { params: { id: gameId } }, ...hidden },
    {
      route: americanosApi.publicPage,
      input: { params: { slug } },
      access: 'public',
      adult: 200,
      youth: 404,
    },
  ];
};
