import { invitesApi } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { calendarApi, fixturePlansApi, scheduleApi } from '@core/api/schedule';
import { inHours, invite, postOpen, singles } from '../../../support/invites';
import { openEvent } from '../../../support/tournaments';
import type { AreaWalk } from '../world';

const own = { access: 'player', adult: 200, youth: 200 } as const;
const adultsOnly = { access: 'player', adult: 200, youth: 404, blocked: 404 } as const;
const youthOnly = { access: 'player', adult: 404, youth: 200 } as const;
const closed = { access: 'active', adult: 404, youth: 404 } as const;

export const walk: AreaWalk = async ({ server, owner, partner, child, childFriend }) => {
  const privateInvites = [await invite(owner, partner), await invite(child, childFriend)];
  const adultsMatch = await postOpen(owner, { discipline: 'doubles', playersWanted: 3 });
  const childsMatch = await postOpen(child);
  const league = await openEvent(partner, { format: 'league' });
  await league.admit(owner, await server.addUser());
  await league.addGuests(['Guest']);
  await league.draw();
  const fixture = { params: { id: league.id, no: 0 } };
  const towards = (player, expected) => [
    { route: invitesApi.setup, input: { query: { playerId: player.id } }, ...own, blocked: 200 },
    {
      route: invitesApi.suggestions,
      input: { query: { playerIds: [player.id] } },
      ...own,
      blocked: 200,
    },
    {
      route: invitesApi.send,
      input: { body: { ...singles(), opponentIds: [player.id] } },
      ...expected,
    },
  ];
  const at = ({ id }, body?) => ({ params: { id }, body });
  return [
    ...towards(owner, adultsOnly),
    ...towards(child, youthOnly),
    ...privateInvites.flatMap((match) => [
      { route: invitesApi.get, input: at(match), ...closed },
      { route: invitesApi.results, input: at(match), ...closed },
      { route: invitesApi.answer, input: at(match, { answer: 'accepted', version: 1 }), ...closed },
      { route: invitesApi.propose, input: at(match, { startsAt: inHours(50) }), ...closed },
      { route: invitesApi.addPlayer, input: at(match, { playerId: owner.id }), ...closed },
      { route: scheduleApi.skipScore, input: at(match), ...closed },
      { route: invitesApi.withdraw, input: at(match), ...closed },
      { route: openMatchesApi.join, input: at(match, { version: 1 }), ...closed },
    ]),
    { route: openMatchesApi.list, ...own },
    { route: invitesApi.get, input: at(adultsMatch), ...adultsOnly },
    { route: invitesApi.get, input: at(childsMatch), ...closed },
    { route: openMatchesApi.join, input: at(adultsMatch, { version: 1 }), ...adultsOnly },
    { route: openMatchesApi.join, input: at(childsMatch, { version: 1 }), ...closed },
    {
      route: openMatchesApi.post,
      input: { body: { ...singles(), minLevel: 2, maxLevel: 4, playersWanted: 1 } },
      ...own,
    },
    { route: fixturePlansApi.get, input: fixture, ...closed, adult: 200 },
    {
      route: fixturePlansApi.propose,
      input: { ...fixture, body: { startsAt: inHours(50) } },
      ...closed,
      adult: 403,
    },
    ...[calendarApi.address, calendarApi.replaceAddress, calendarApi.removeAddress].map(
      (route) => ({ route, access: 'adult' as const, adult: 200, youth: 403 }),
    ),
    {
      route: calendarApi.feed,
      input: { params: { secret: 'a'.repeat(43) } },
      ...closed,
      access: 'public',
    },
    { route: scheduleApi.unscored, ...own, access: 'active' },
    { route: scheduleApi.list, ...own, access: 'active' },
  ];
};
