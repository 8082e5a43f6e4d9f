import { chatApi } from '@core/api/chat';
import { say } from '../support/chat';
import { bubble, savedOnDevice, write } from './chatting';
import { expect, openTab, press, test } from './fixtures';

test('two tabs share one outbox and one sign-out, and reading offline counts @contacts', async ({
  server,
  open,
}) => {
  const [ana, rui, hugo] = await Promise.all(
    ['Ana Silva', 'Rui Neves', 'Hugo Pinto'].map((name) => server.addUser({ name })),
  );
  const { threadId } = await say(server, rui, ana, 'Saturday?');
  for (const text of ['You left your cap', 'It’s at reception']) await say(server, hugo, ana, text);
  const first = await open(ana, '/chats');
  await expect.poll(() => savedOnDevice(first)).toContain('You left your cap');
  const second = await first.context().newPage();
  await second.goto(`/chats/${threadId}`);
  await expect.poll(() => ana.call(chatApi.unread)).toEqual({ count: 2 });

  await server.restart(() => first.context().setOffline(true));
  await press(first, /^Hugo Pinto.* 2 unread$/);
  await expect(bubble(first, 'You left your cap')).toBeVisible();
  await press(first, 'Back');
  await expect(
    first.getByRole('button', { name: /^Hugo Pinto.* It’s at reception$/ }),
  ).toBeVisible();
  await press(first, /^Rui Neves/);
  await write(first, 'From one tab');
  await expect(bubble(second, 'From one tab, Waiting')).toBeVisible();
  await write(second, 'From another');
  await expect(bubble(first, 'From another, Waiting')).toBeVisible();

  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(bubble(tab, /, Sent$/)).toHaveCount(2);
  const { items } = await rui.call(chatApi.messages, { params: { id: threadId } });
  expect(items.map(({ text }) => text)).toEqual(['Saturday?', 'From one tab', 'From another']);
  await expect.poll(() => ana.call(chatApi.unread)).toEqual({ count: 0 });

  await press(second, 'Back');
  await openTab(second, 'Profile');
  await press(second, 'Sign out');
  await expect(first.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect.poll(() => savedOnDevice(first)).not.toMatch(/Ana|Rui|Hugo/);
});
