import { expect, test } from 'vitest';
import { startDevice } from './startDevice';

test('the city of an account kept by version 1 of the store is its town', async () => {
  const account = { id: 'ana', city: { id: 2271772, name: 'Amadora' } };
  const released = JSON.stringify({ version: 1, state: { account, ownerId: 'ana' } });
  await startDevice({ url: '' }, {}, new Map([['session', released]]));
  const { sessionRestored, useSession } = await import('@/stores/session');
  await sessionRestored;
  expect(useSession.getState()).toMatchObject({
    account: { ...account, town: account.city },
    ownerId: 'ana',
  });
});
