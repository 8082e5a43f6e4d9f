import { categoriesApi } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { updatesApi } from '@core/api/tournamentUpdates';
import { eventForm, openEvent } from '../../../support/tournaments';
import type { AreaWalk } from '../world';

const everyone = { access: 'active', adult: 200, youth: 200 } as const;
const adultsOnly = { access: 'active', adult: 200, youth: 404, blocked: 200 } as const;
const youthOnly = { access: 'active', adult: 404, youth: 200, guardian: 200 } as const;
const anyAdult = { access: 'adult', adult: 200, youth: 403 } as const;

export const walk: AreaWalk = async ({ owner, partner, child, childFriend }) => {
  const [open, adults, juniors] = [
    await openEvent(owner),
    await openEvent(owner, { format: 'league', playersEnterResults: true }),
    await openEvent(owner, { ageBand: 'u18', playersEnterResults: true }),
  ];
  await adults.admit(owner, partner);
  await juniors.admit(child, childFriend);

  const expectations = [
    { route: tournamentsApi.list, input: { query: { status: 'running' } }, ...everyone },
    { route: tournamentsApi.mine, ...everyone },
    { route: tournamentsApi.leagueFee, ...anyAdult },
    { route: tournamentsApi.create, input: { body: eventForm() }, ...anyAdult },
    { route: entriesApi.readFile, input: { body: { base64: btoa('Ana') } }, ...anyAdult },
    { route: entriesApi.join, input: { params: open.params, body: {} }, ...anyAdult, blocked: 409 },
  ];

  for (const [event, readers, refusal] of [
    [adults, adultsOnly, { adult: 403, youth: 404 }],
    [juniors, youthOnly, { adult: 404, youth: 403, guardian: 403 }],
  ] as const) {
    await event.draw();
    const slug = (await event.share()).split('/').at(-1);
    const params = { id: event.id, entryId: (await event.get()).entries[0].id, no: 0, round: 0 };
    const organiserOnly = [
      [tournamentsApi.update, eventForm()],
      [tournamentsApi.remove],
      [tournamentsApi.publish],
      [tournamentsApi.cutShort, { isCutShort: true }],
      [tournamentsApi.setLink, { isOn: false }],
      [categoriesApi.add, eventForm({ categoryName: 'Women B' })],
      [categoriesApi.remove],
      [entriesApi.add, { entrants: [{ players: [{ name: 'Guest' }] }] }],
      [entriesApi.accept],
      [entriesApi.remove],
      [entriesApi.renameGuest, { seat: 0, name: 'Guest' }],
      [entriesApi.setWithdrawn, { isWithdrawn: true }],
      [entriesApi.setSeeds, { entryIds: [] }],
      [drawsApi.preview],
      [drawsApi.make],
      [drawsApi.undo],
      [drawsApi.book, { court: '1', start: null }],
      [drawsApi.setRoundDay, { day: '2030-01-01' }],
    ];
    expectations.push(
      { route: tournamentsApi.get, input: { params }, ...readers },
      { route: updatesApi.get, input: { params }, ...readers },
      { route: tournamentsApi.resultsSheet, input: { params }, ...readers },
      { route: tournamentsApi.report, input: { params, body: { reason: 'spam' } }, ...readers },
      {
        route: tournamentsApi.publicPage,
        input: { params: { slug } },
        ...everyone,
        youth: readers.youth,
        access: 'public',
      },
      {
        route: drawsApi.setResult,
        input: await event.resultInput(0, '6-0'),
        access: 'active',
        ...refusal,
      },
      ...organiserOnly.map(([route, body]) => ({
        route,
        input: { params, body },
        ...anyAdult,
        adult: refusal.adult,
        guardian: 403,
      })),
    );
  }
  return expectations;
};
