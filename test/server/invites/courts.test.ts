import { courtsApi } from '@core/api/courts';
import { expect, test } from 'vitest';
import {
  agree,
  anaAndMarta,
  inHours,
  invite,
  postOpen,
  propose,
  seenBy,
} from '../../support/invites';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('padel can’t be set at a tennis-only court, by invite, open match or move', async () => {
  const [ana, marta] = await anaAndMarta(server, { sports: ['padel'] });
  const { id: courtId } = await addCourt(marta);
  const refusal = {
    field: 'courtId',
    reason: 'This court isn’t listed for padel. Choose another.',
  };
  await expect(invite(ana, marta, { sport: 'padel', courtId })).rejects.toMatchObject(refusal);
  await expect(postOpen(ana, { sport: 'padel', courtId })).rejects.toMatchObject(refusal);
  const match = await agree(ana, marta, { sport: 'padel' });
  await expect(propose(ana, match, { startsAt: inHours(50), courtId })).rejects.toMatchObject(
    refusal,
  );
});

test('a match keeps the address of a court that is hidden after it was agreed', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const manager = await server.addUser();
  const { id, params, body } = await addCourt(manager);
  const match = await agree(ana, marta, { courtId: id });
  await manager.call(courtsApi.update, { params, body: { ...body, isPublished: false } });
  expect((await seenBy(marta, match)).court).toMatchObject({
    address: 'Rua do Ouro 1',
    isListed: false,
  });
});
