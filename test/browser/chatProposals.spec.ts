import { chatApi } from '@core/api/chat';
import { say } from '../support/chat';
import { boxOf } from '../support/contacts';
import { anaAndMarta } from '../support/invites';
import { bubble, write } from './chatting';
import { expect, fill, press, snap, test } from './fixtures';
import { button, TUESDAY } from './planning';

test('a proposal keeps its place among messages without a signal, and arrives once @contacts', async ({
  server,
  open,
}) => {
  server.clock.set(TUESDAY);
  const [ana, marta] = await anaAndMarta(server);
  const { threadId } = await say(server, marta, ana, 'Friday?');
  const page = await open(ana, `/chats/${threadId}`);
  await press(page, 'Propose a match');
  await expect(button(page, 'Send invite')).toBeVisible();
  await press(page, 'Back');

  await server.restart(async () => {
    await write(page, 'Before');
    await press(page, 'Propose a match');
    await fill(page, 'Day', '2031-03-07');
    await fill(page, 'Time', '18:30');
    await press(page, 'Send invite');
    await expect(bubble(page, /Match proposal: Fri 7 Mar at 18:30.*Waiting/)).toBeVisible();
    await write(page, 'After');
    await snap(page, 'chat-proposal-waiting');
    let isAnswerLost = false;
    await page.route('**/proposals', async (route) => {
      if (isAnswerLost) return route.continue();
      isAnswerLost = await route.fetch().then(
        () => true,
        () => false,
      );
      return route.abort();
    });
  });

  const read = () => marta.call(chatApi.messages, { params: { id: threadId }, query: {} });
  await expect
    .poll(async () => (await read()).items.map(({ text }) => text || 'card'), { timeout: 30_000 })
    .toEqual(['Friday?', 'Before', 'card', 'After']);
  expect(await boxOf(marta, 'received')).toHaveLength(1);
});
