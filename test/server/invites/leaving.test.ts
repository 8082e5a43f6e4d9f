/** What becomes of plans when a player blocks someone or deletes their account. */
import { blocksApi } from '@core/api/blocks';
import { connectionsApi } from '@core/api/contacts';
import { invitesApi } from '@core/api/invites';
import { deleteAccount } from '@server/privacy/deletion';
import { expect, test } from 'vitest';
import { connect, unseenNotices } from '../../support/contacts';
import {
  agree,
  anaAndMarta,
  answer,
  invite,
  join,
  postOpen,
  scheduleOf,
  seenBy,
} from '../../support/invites';
import { ownDataOf } from '../../support/ownData';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const block = (player, { id }) => player.call(blocksApi.block, { params: { id } });

test('a block ends the connection and cancels an agreed match like any cancellation', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await connect(ana, marta);
  await agree(ana, marta);
  await block(ana, marta);
  await ana.call(blocksApi.unblock, { params: { id: marta.id } });
  expect(await unseenNotices(marta)).toEqual(['Ana Silva cancelled the match on ….']);
  expect(await scheduleOf(marta)).toEqual([]);
  expect((await marta.call(connectionsApi.list, { query: {} })).items).toEqual([]);
});

test('blocking someone whose invite is unanswered tells them nothing', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await invite(marta, ana);
  await block(ana, marta);
  expect([await unseenNotices(marta), await unseenNotices(ana)]).toEqual([[], []]);
});

test('a deleted account’s matches are called off, its places freed and its words gone', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const agreed = await agree(ana, marta, { note: 'Call me on 912 345 678' });
  const open = await postOpen(marta);
  await join(ana, open);
  expect(JSON.stringify(await ownDataOf(ana))).toContain('912 345 678');

  await server.act((ctx) => deleteAccount(ctx, ana.id));
  expect(await seenBy(marta, agreed)).toMatchObject({ status: 'cancelled', note: '', others: [] });
  expect(await seenBy(marta, open)).toMatchObject({ status: 'sent', opening: { placesLeft: 1 } });
  expect(await unseenNotices(marta)).toContain('Former user cancelled the match on ….');
});

test('nobody can put two players with a block between them into one match', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const [host, fourth] = [await server.addUser(), await server.addUser()];
  await block(marta, ana);
  const doubles = { discipline: 'doubles' };
  const refusal = { code: 'conflict', reason: expect.not.stringMatching(/block|Ana|Marta/) };
  await expect(invite(host, ana, { ...doubles, partnerId: marta.id })).rejects.toMatchObject(
    refusal,
  );

  const sent = await invite(host, ana, { ...doubles, partnerId: fourth.id });
  const addMarta = () =>
    host.call(invitesApi.addPlayer, { params: { id: sent.id }, body: { playerId: marta.id } });
  await expect(addMarta()).rejects.toMatchObject(refusal);
  await answer(ana, sent, 'declined');
  await addMarta();
  await expect(seenBy(ana, sent)).rejects.toMatchObject({ code: 'not_found' });
});
