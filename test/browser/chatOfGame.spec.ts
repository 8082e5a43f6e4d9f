import { say } from '../support/chat';
import { connect } from '../support/contacts';
import { join, postOpen, withdraw } from '../support/invites';
import { bubble, composer, write } from './chatting';
import { expect, press, shown, snap, test } from './fixtures';

const tag = { tag: '@weekly' };
const doubles = { discipline: 'doubles', playersWanted: 3 };
const NAMES = ['Ana Silva', 'Rui Neves', 'Marta Reis'];

test('a game’s players share a thread, also without a signal', tag, async ({ server, open }) => {
  const [ana, rui, marta] = await Promise.all(NAMES.map((name) => server.addUser({ name })));
  const game = await postOpen(ana, doubles);
  for (const player of [rui, marta]) await join(player, game);
  const [hers, his] = [await open(ana, `/chats/${game.id}`), await open(rui, '/chats')];
  await expect(shown(hers, 'No messages yet')).toBeVisible();
  await expect(shown(his, 'No chats yet')).toBeVisible();
  await snap(hers, 'game-chat-empty');

  await write(hers, 'Court 3 is ours. Who has balls?');
  const tile = his.getByRole('button', { name: /^Tennis · .*Ana: Court 3.* 1 unread$/ });
  await expect(tile).toBeVisible();
  await snap(his, 'game-chat-list');
  await tile.click();
  await say(server, marta, { threadId: game.id }, 'Not me, sorry.');
  await expect(bubble(his, 'Marta Reis: Not me')).toBeVisible();

  await his.context().setOffline(true);
  await write(his, 'I’ll bring a new can.');
  await expect(bubble(his, 'You: I’ll bring')).toBeVisible();
  await his.context().setOffline(false);
  await expect(bubble(hers, 'Rui Neves: I’ll bring')).toBeVisible();
  await snap(hers, 'game-chat');

  await withdraw(rui, game);
  await expect(shown(his, /no longer in this game/)).toBeVisible();
  await expect(composer(his)).toBeHidden();
  await snap(his, 'game-chat-left');
  await press(hers, 'Open the game');
  await expect(hers).toHaveURL(new RegExp(`/invites/${game.id}$`));
});

test('a guardian reads their child’s game thread live', tag, async ({ server, open }) => {
  const [ana, rui] = await Promise.all(NAMES.slice(0, 2).map((name) => server.addYouth({ name })));
  await connect(ana, rui);
  const game = await postOpen(ana, doubles);
  await join(rui, game);
  await say(server, ana, { threadId: game.id }, 'After school?');

  const guardians = await open(rui.guardian, `/guardian/children/${rui.id}?view=chats`);
  await expect(shown(guardians, 'Ana: After school?')).toBeVisible();
  await snap(guardians, 'game-chat-guardian-list');
  await press(guardians, /^Tennis · /);
  const his = await open(rui, `/chats/${game.id}`);
  await expect(shown(his, /only with your connections in this game/)).toBeVisible();
  await write(his, 'See you there');
  await expect(bubble(guardians, 'Rui: See you there')).toBeVisible();
  await snap(his, 'game-chat-youth');
  await snap(guardians, 'game-chat-guardian');
});
