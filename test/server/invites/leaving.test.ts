/** What becomes of plans when a player blocks someone or deletes their account. */
import { blocksApi } from '@core/api/blocks';
import { connectionsApi } from '@core/api/contacts';
import { deleteAccount } from '@server/privacy/deletion';
import { collectOwnData } from '@server/privacy/collectOwnData';
import { expect, test } from 'vitest';
import { connect, unseenNotices } from '../../support/contacts';
import {
  agree,
  anaAndMarta,
  invite,
  join,
  postOpen,
  scheduleOf,
  seenBy,
} from '../../support/invites';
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
  expect(JSON.stringify(await server.act((ctx) => collectOwnData(ctx, ana)))).toContain(
    '912 345 678',
  );

  await server.act((ctx) => deleteAccount(ctx, ana.id));
  expect(await seenBy(marta, agreed)).toMatchObject({ status: 'cancelled', note: '', others: [] });
  expect(await seenBy(marta, open)).toMatchObject({ status: 'sent', opening: { placesLeft: 1 } });
  expect(await unseenNotices(marta)).toContain('Former user cancelled the match on ….');
});
