import { linksApi } from '@core/api/links';
import { LINK_KINDS } from '@core/links';
import { addBlock } from '../../../support/blocks';
import { linkTo } from '../../../support/links';
import { postOpen } from '../../../support/invites';
import { logWin } from '../../../support/matches';
import { openEvent } from '../../../support/tournaments';
import type { AreaWalk, Expectation } from '../world';

const senderOnly = { access: 'adult', adult: 404, youth: 403 } as const;
const anyAdult = { adult: 200, youth: 403, blocked: 404 } as const;

export const walk: AreaWalk = async ({ server, owner, partner, child, outsiders }) => {
  const event = await openEvent(owner);
  await event.addGuests(['Rui Guest']);
  const subjects = {
    profile: owner,
    match: await postOpen(owner, { discipline: 'doubles', playersWanted: 3 }),
    event,
    result: { id: await logWin(owner, [], { opponents: [{ guest: 'Rui Guest' }] }) },
    draw: (await event.get()).entries[0],
  };
  const expectations: Expectation[] = [
    { route: linksApi.own, input: { params: { kind: 'profile', id: child.id } }, ...senderOnly },
    { route: linksApi.guests, input: { params: event.params }, ...senderOnly, adult: 403 },
  ];

  // Following these changes who is in them, so each adult gets a subject of their own.
  const sender = await server.addUser({ name: 'Lena Sender' });
  await addBlock(server, sender, outsiders.blocked);
  const spare = await openEvent(sender);
  await spare.addGuests(['First Guest', 'Second Guest']);
  const spareLinks = async (index: number) => ({
    profile: await linkTo(sender, 'profile', sender),
    result: await linkTo(sender, 'result', {
      id: await logWin(sender, [], { opponents: [{ guest: `Guest ${index}` }] }),
    }),
    draw: await linkTo(sender, 'draw', (await spare.get()).entries[index]),
  });
  const [adults, guardians] = [await spareLinks(0), await spareLinks(1)];
  const sparesOf = new Map<unknown, object>([
    [outsiders.adult, adults],
    [outsiders.guardian, guardians],
  ]);

  for (const kind of LINK_KINDS) {
    const link = await linkTo(owner, kind, subjects[kind]);
    const params = { code: link.code };
    expectations.push(
      {
        route: linksApi.own,
        input: { params: { kind, id: subjects[kind].id } },
        ...senderOnly,
        ...(kind === 'event' && { adult: 200 }),
        ...(kind === 'draw' && { adult: 403 }),
      },
      { route: linksApi.choose, input: { params, body: { showsName: false } }, ...senderOnly },
      { route: linksApi.replace, input: { params }, ...senderOnly },
      { route: linksApi.send, input: { params, body: { playerId: partner.id } }, ...senderOnly },
      { route: linksApi.preview, input: { params }, access: 'public', ...anyAdult },
      { route: linksApi.page, input: { params }, access: 'public', ...anyAdult },
      {
        route: linksApi.accept,
        input: (caller) => ({
          params: { code: (sparesOf.get(caller)?.[kind] ?? link).code },
          body: { version: link.preview.version },
        }),
        access: 'player',
        ...anyAdult,
      },
    );
  }
  return expectations;
};
