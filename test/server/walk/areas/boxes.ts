import { drawsApi } from '@core/api/tournamentDraws';
import { nextRoundInput } from '../../../support/boxes';
import { drawnEvent, guestNames } from '../../../support/tournaments';
import type { AreaWalk } from '../world';

const organiserOnly = { access: 'adult', adult: 403, youth: 403, guardian: 403 } as const;

export const walk: AreaWalk = async ({ owner }) => {
  const event = await drawnEvent(owner, guestNames(3), { format: 'boxes' });
  const { params, body } = await nextRoundInput(event);
  const entry = { id: event.id, entryId: body.entryIds[0] };
  return [
    { route: drawsApi.startRound, input: { params, body }, ...organiserOnly },
    { route: drawsApi.undoRound, input: { params }, ...organiserOnly },
    {
      route: drawsApi.setLeaving,
      input: { params: entry, body: { isLeaving: true } },
      ...organiserOnly,
    },
  ];
};
