import { chatApi } from '@core/api/chat';
import { dayIn, daysAfter } from '@core/time';
import { removeMessage } from '@server/chat/oversight';
import { loadSchedule } from '@server/schedule/loadSchedule';
import { reports } from '@server/reports/tables';
import { range } from 'es-toolkit';
import { say } from '../support/chat';
import { bubble, composer, write } from './chatting';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';

const tag = { tag: '@contacts' };

test('two browsers chat and agree a match', tag, async ({ server, open }) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  const rui = await server.addUser({ name: 'Rui Neves' });
  const his = await open(rui, '/chats');
  await expect(shown(his, 'No chats yet')).toBeVisible();
  await snap(his, 'chats-empty');
  await press(his, 'Find players');

  const hers = await open(ana, `/players/${rui.id}`);
  await press(hers, 'Chat');
  await expect(shown(hers, 'Say hello to Rui')).toBeVisible();
  await snap(hers, 'chat-empty');
  await write(hers, 'Hi Rui! <b>Fancy</b> a set this week?');
  await expect(bubble(hers, /You: Hi Rui!.*Sent/)).toBeVisible();

  await press(his, 'Chats, 1 new');
  await press(his, /^Ana Silva.* 1 unread$/);
  await expect(bubble(his, 'Ana Silva: Hi Rui!')).toContainText('<b>Fancy</b>');
  await expect(bubble(hers, /You: Hi Rui!.*Read/)).toBeVisible();
  await composer(his).fill(
    'Gladly.\nSend me a time, and I’ll see if I can get away from work early.',
  );
  await snap(his, 'chat-typing');
  await press(his, 'Send');
  await expect(composer(his)).toHaveValue('');
  await expect(bubble(hers, 'Rui Neves: Gladly.')).toBeVisible();

  await press(hers, 'Propose a match');
  await fill(hers, 'Day', daysAfter(dayIn('Europe/Lisbon', new Date()), 3));
  await fill(hers, 'Time', '18:30');
  await press(hers, 'Send invite');
  await expect(shown(hers, 'Waiting for an answer')).toBeVisible();
  await expect(shown(his, 'Your turn to answer')).toBeVisible();
  await snap(his, 'chat-proposal');
  await press(his, 'Accept');
  for (const page of [his, hers])
    await expect(page.getByRole('log').getByText('Agreed')).toBeVisible();
  await snap(hers, 'chat-agreed');
  expect(await server.act((ctx) => loadSchedule(ctx, ana))).toMatchObject([
    { others: [{ id: rui.id }] },
  ]);

  await press(his, 'Back');
  await expect(his.getByRole('button', { name: /^Ana Silva.* Proposed a match$/ })).toBeVisible();
  await press(his, 'Back');
  await expect(his.getByRole('button', { name: 'Chats', exact: true })).toBeVisible();
});

test(
  'a thread pages back, keeps its draft and catches up after a cut',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const rui = await server.addUser({
      name: 'Rui Maximiliano de Albuquerque e Vasconcelos Neves',
    });
    server.clock.advance({ days: -3 });
    const { threadId } = await say(server, rui, ana, 'The very first');
    server.clock.advance({ days: 3 });
    for (const index of range(70))
      await say(server, index % 3 ? rui : ana, { threadId }, `Line ${index}`);
    const long = await say(server, rui, ana, `https://example.org/${'court'.repeat(20)}`);

    const page = await open(ana, `/chats/${threadId}`, {
      colorScheme: 'dark',
      viewport: { width: 320, height: 640 },
    });
    await expect(bubble(page, 'Line 69')).toBeInViewport();
    await composer(page).fill('Half a thought');
    await snap(page, 'chat-narrow-dark');
    await page.getByRole('log').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(bubble(page, 'The very first')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100] });
    await snap(page, 'chat-oldest');

    await page.reload();
    await expect(composer(page)).toHaveValue('Half a thought');
    await expect(bubble(page, 'example.org')).toBeVisible();
    await server.restart(() => page.context().setOffline(true));
    for (const index of range(40)) await say(server, rui, ana, `Missed ${index}.`);
    await server.act((ctx) => removeMessage(ctx, long.id));
    await page.context().setOffline(false);
    await expect(bubble(page, 'Missed 39.')).toBeInViewport();
    await expect.poll(() => ana.call(chatApi.unread)).toEqual({ count: 0 });
    await expect(async () => {
      await page.mouse.wheel(0, -400);
      await expect(bubble(page, 'Line 69')).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [100] });
    await expect(bubble(page, 'Missed 0.')).toBeAttached();
    await expect(bubble(page, 'example.org')).toHaveCount(0);
  },
);

test(
  'a player reports a message and its writer, blocks them and undoes it',
  tag,
  async ({ server, open }) => {
    const ana = await server.addUser({ name: 'Ana Silva' });
    const rui = await server.addUser({ name: 'Rui Neves' });
    const hugo = await server.addUser({ name: 'Hugo Pinto' });
    await say(server, rui, ana, 'Cheap rackets, click here');
    const page = await open(ana, `/chats/with/${rui.id}`);
    async function sendReport() {
      await page.getByRole('radio', { name: 'Spam or a scam' }).click();
      await press(page, 'Send report');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    await bubble(page, 'Cheap rackets').click();
    await snap(page, 'message-menu');
    await press(page, 'Report message');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.getByLabel('Details (optional)').fill('Twice today');
    await press(page, 'Close');
    await snap(page, 'report-discard');
    await press(page, 'Keep editing');
    await expect(page.getByLabel('Details (optional)')).toHaveValue('Twice today');
    await sendReport();
    await press(page, 'More options');
    await snap(page, 'player-menu');
    await press(page, 'Block Rui');
    await snap(page, 'block-question');
    await press(page, 'Block');
    await expect(shown(page, 'You blocked this player.')).toBeVisible();
    await expect(composer(page)).toHaveCount(0);
    await snap(page, 'chat-blocked');
    await press(page, 'More options');
    await press(page, 'Report Rui');
    await sendReport();
    expect(
      await server.act(({ db }) => db.select().from(reports).orderBy(reports.subject)),
    ).toMatchObject([
      { subject: 'message', accusedId: rui.id, excerpt: 'Cheap rackets, click here' },
      { subject: 'player', accusedId: rui.id },
    ]);

    await press(page, 'Back');
    await press(page, /Hugo Pinto/);
    await press(page, 'More options');
    await press(page, 'Block Hugo');
    await press(page, 'Block');
    await expect(page.getByRole('heading', { name: 'Players', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /Rui Neves|Hugo Pinto/ })).toHaveCount(0);

    await openTab(page, 'Profile');
    await press(page, 'Settings');
    await page.getByRole('switch', { name: 'Only connections may message me' }).click();
    await expect(page.getByRole('switch', { name: 'Only connections' })).toBeChecked();
    await press(page, 'Blocked players');
    await expect(page.getByRole('button', { name: 'Unblock' })).toHaveCount(2);
    await snap(page, 'blocked-players');
    await press(page, 'Report Hugo Pinto');
    await sendReport();
    await page
      .getByRole('group', { name: 'Hugo Pinto' })
      .getByRole('button', { name: 'Unblock' })
      .click();
    await expect(page.getByRole('button', { name: 'Unblock' })).toHaveCount(1);

    const hugos = await open(hugo, `/chats/with/${ana.id}`);
    await expect(shown(hugos, 'Ana only takes messages from connections.')).toBeVisible();
    await snap(hugos, 'chat-connections-only');
  },
);
