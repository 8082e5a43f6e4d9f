import { orderOfPlayApi } from '@core/api/orderOfPlay';
import { orderBody } from '../../../support/orderOfPlay';
import { drawnEvent, eventForm, guestNames } from '../../../support/tournaments';
import type { AreaWalk } from '../world';

const organiserOnly = { access: 'adult', adult: 403, youth: 403 } as const;

export const walk: AreaWalk = async ({ owner }) => {
  const { params } = await drawnEvent(owner, guestNames(4));
  return [
    { route: orderOfPlayApi.get, input: { params }, ...organiserOnly },
    {
      route: orderOfPlayApi.plan,
      input: { params, body: orderBody([eventForm().startDay]) },
      ...organiserOnly,
    },
    {
      route: orderOfPlayApi.change,
      input: { params, body: { change: { kind: 'fit' } } },
      ...organiserOnly,
    },
  ];
};
