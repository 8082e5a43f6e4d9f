import { entriesApi } from '@core/api/tournamentEntries';
import { finished } from '../../http/finished';
import { route } from '../../http/route';
import { acceptEntry, removeEntry } from './answer';
import { askToJoin } from './join';
import { addEntrants, renameGuest, setSeeds } from './organise';
import { readListFile } from './readListFile';
import { setWithdrawn } from './withdraw';

export const entryRoutes = [
  route(entriesApi.add, (ctx, { viewer, params, body }) =>
    finished(addEntrants(ctx, viewer, params.id, body.entrants, body.addsPlaces)),
  ),
  route(entriesApi.join, (ctx, { viewer, params, body }) =>
    finished(askToJoin(ctx, viewer, params.id, body)),
  ),
  route(entriesApi.accept, (ctx, { viewer, params }) => finished(acceptEntry(ctx, viewer, params))),
  route(entriesApi.remove, (ctx, { viewer, params }) => finished(removeEntry(ctx, viewer, params))),
  route(entriesApi.renameGuest, (ctx, { viewer, params, body }) =>
    finished(renameGuest(ctx, viewer, params, body)),
  ),
  route(entriesApi.setWithdrawn, (ctx, { viewer, params, body }) =>
    finished(setWithdrawn(ctx, viewer, params, body.isWithdrawn)),
  ),
  route(entriesApi.setSeeds, (ctx, { viewer, params, body }) =>
    finished(setSeeds(ctx, viewer, params.id, body.entryIds)),
  ),
  route(entriesApi.readFile, (ctx, { viewer, body }) => readListFile(ctx, viewer, body.base64), {
    transaction: false,
  }),
];
