import { contactsApi } from '@core/api/contacts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import {
  answerRequest,
  askToConnect,
  boxOf,
  markShown,
  unseenNotices,
} from '../../support/contacts';
import { anaAndMarta, answer, inHours, invite, propose } from '../../support/invites';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const badgesOf = (player) => player.call(contactsApi.badges);
const openBox = async (player, box) => markShown(player, box, await boxOf(player, box));

test('opening Received clears its badge and the notices of what it showed', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(marta, ana);
  await askToConnect(await server.addUser(), ana);
  await invite(marta, ana);
  const shown = await boxOf(ana, 'received');
  expect(shown.map(({ kind }) => kind)).toEqual(['invite', 'request', 'request']);
  expect(await badgesOf(ana)).toEqual({ received: 3, sent: 0 });

  await markShown(marta, 'received', shown);
  expect(await badgesOf(ana)).toEqual({ received: 3, sent: 0 });
  await markShown(ana, 'received', shown);
  expect(await badgesOf(ana)).toEqual({ received: 0, sent: 0 });
  expect(await unseenNotices(ana)).toEqual([]);
});

test('what arrives or changes while the list travels stays new', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(marta, ana);
  const shown = await boxOf(ana, 'received');
  await propose(marta, sent, { startsAt: inHours(50) });
  await askToConnect(marta, ana);
  await markShown(ana, 'received', shown);
  expect(await badgesOf(ana)).toEqual({ received: 2, sent: 0 });
});

test('Sent counts answers that haven’t been seen', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  const sent = await invite(ana, marta);
  expect(await badgesOf(ana)).toEqual({ received: 0, sent: 0 });
  await openBox(ana, 'sent');

  await answerRequest(marta, ana, 'accepted');
  await answer(marta, sent, 'declined');
  expect(await badgesOf(marta)).toEqual({ received: 0, sent: 0 });
  expect(await badgesOf(ana)).toEqual({ received: 0, sent: 2 });
  await openBox(ana, 'sent');
  expect(await badgesOf(ana)).toEqual({ received: 0, sent: 0 });
});

test('an entry on a page that wasn’t shown stays unseen, but is older than the opening', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(marta, ana);
  for (const hours of range(30, 61)) await invite(marta, ana, { startsAt: inHours(hours) });
  const pageAfter = (cursor?) =>
    ana.call(contactsApi.list, { params: { box: 'received' }, query: { cursor } });
  const first = await pageAfter();
  await markShown(ana, 'received', first.items);

  expect((await badgesOf(ana)).received).toBe(0);
  expect(await pageAfter(first.next)).toMatchObject({
    items: [
      { kind: 'invite', isNew: true },
      { kind: 'request', isNew: true },
    ],
    next: null,
  });
});

test('a time from the future doesn’t silence later entries', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await markShown(ana, 'received', [{ id: ana.id, at: inHours(1000) }]);
  await askToConnect(marta, ana);
  expect((await badgesOf(ana)).received).toBe(1);
});

test('nothing from across a block is listed or counted', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(marta, ana);
  const sent = await invite(marta, ana);
  await addBlock(server, marta, ana);
  expect(await boxOf(ana, 'received')).toEqual([]);
  expect((await badgesOf(ana)).received).toBe(0);
  await expect(answer(ana, sent, 'accepted')).rejects.toMatchObject({ code: 'not_found' });
});
