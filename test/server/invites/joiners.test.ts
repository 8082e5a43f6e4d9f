/** A host and those who joined their match. */
import { blocksApi } from '@core/api/blocks';
import { invitesApi } from '@core/api/invites';
import { profileApi } from '@core/api/profile';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { unseenNotices } from '../../support/contacts';
import {
  anaAndMarta,
  answer,
  invite,
  join,
  postOpen,
  scheduleOf,
  seenBy,
  withdraw,
} from '../../support/invites';
import { leagueOf } from '../../support/leagues';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const hide = (player) => player.call(profileApi.updatePreferences, { body: { isHidden: true } });
const notFound = { code: 'not_found' };

test('a host who blocks one joiner frees that place, and the others play on', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const [rui, ines, hugo] = await Promise.all([1, 2, 3].map(() => server.addUser()));
  const match = await postOpen(ana, { discipline: 'doubles', playersWanted: 3 });
  for (const player of [marta, rui, ines]) await join(player, match);
  await ana.call(blocksApi.block, { params: marta });

  for (const player of [ana, rui, ines]) expect(await scheduleOf(player)).toEqual([match.id]);
  expect(await unseenNotices(rui)).toContain('A place is free again in your match on ….');
  expect(await unseenNotices(marta)).toEqual(['Ana Silva cancelled the match on ….']);
  await expect(seenBy(marta, match)).rejects.toMatchObject(notFound);
  await expect(join(marta, match)).rejects.toMatchObject(notFound);
  await join(hugo, match);
  await join(hugo, match);
  expect(await seenBy(ana, match)).toMatchObject({ opening: { placesLeft: 0 } });
});

test('a hidden player can be messaged by those whom they chose to play, and no others', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const [inviter, rival] = await Promise.all([server.addUser(), server.addUser()]);
  await invite(inviter, marta);
  await hide(marta);
  await expect(say(server, ana, marta, 'Hello')).rejects.toMatchObject(notFound);

  await join(marta, await postOpen(ana));
  await leagueOf(server, [marta, rival]);
  for (const sender of [ana, rival])
    expect(await say(server, sender, marta, 'Hello')).toMatchObject({ number: 1 });
  await expect(say(server, inviter, marta, 'Hello')).rejects.toMatchObject(notFound);
});

test('leaving or declining an open match again, from a stale screen, changes nothing', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const match = await postOpen(ana, { discipline: 'doubles', playersWanted: 3 });
  await join(marta, match);
  await ana.call(invitesApi.addPlayer, { params: match, body: { playerId: rui.id } });
  await withdraw(marta, match);
  await answer(rui, match, 'declined');
  const told = await unseenNotices(ana);

  await withdraw(marta, match);
  await answer(rui, match, 'declined');
  await expect(answer(rui, match, 'accepted')).rejects.toMatchObject(notFound);
  expect(await unseenNotices(ana)).toEqual(told);
  expect(await seenBy(ana, match)).toMatchObject({ status: 'sent', opening: { placesLeft: 3 } });
});
