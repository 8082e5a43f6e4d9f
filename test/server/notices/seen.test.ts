import { chatApi } from '@core/api/chat';
import { contactsApi } from '@core/api/contacts';
import { invitesApi } from '@core/api/invites';
import { noticesApi } from '@core/api/notices';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { answerRequest, askToConnect, boxOf, markShown } from '../../support/contacts';
import { anaAndMarta, answer, inHours, propose, singles } from '../../support/invites';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const NONE = { bell: 0, contacts: 0, chats: 0 };

async function badgesOf(player) {
  const { received, sent } = await player.call(contactsApi.badges);
  return {
    bell: (await player.call(noticesApi.unseen)).count,
    contacts: received + sent,
    chats: (await player.call(chatApi.unread)).count,
  };
}

async function inviteInChat(from, to) {
  const body = { ...singles(), opponentIds: [to.id] };
  const card = await from.call(chatApi.propose, { params: { id: to.id }, body });
  return { card, invite: await to.call(invitesApi.get, { params: { id: card.inviteId } }) };
}

const noticesOf = async (player, link = '') =>
  (await player.call(noticesApi.unseen)).items.filter((notice) => notice.link.startsWith(link));
const markSeen = (player, shown) =>
  player.call(noticesApi.markSeen, { body: { ids: shown.map(({ id }) => id) } });

async function waitForReminders() {
  server.clock.advance({ minutes: 11 });
  await server.sweep();
}

const WAYS = {
  'its notice': async (ana, { invite }) =>
    markSeen(ana, await noticesOf(ana, `/invites/${invite.id}`)),
  Received: async (ana) => markShown(ana, 'received', (await boxOf(ana, 'received')).slice(-1)),
  'its chat': async (ana, { card: { threadId, number } }) =>
    (await openSocket(server, ana)).call({ type: 'read', threadId, number }),
  'an answer': (ana, { invite }) => answer(ana, invite, 'accepted'),
};

test.each(Object.entries(WAYS))('an invite seen through %s is new nowhere', async (_, see) => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await inviteInChat(marta, ana);
  expect(await badgesOf(ana)).toEqual({ bell: 1, contacts: 1, chats: 1 });
  await waitForReminders();
  await inviteInChat(await server.addUser(), ana);
  expect(await badgesOf(ana)).toEqual({ bell: 3, contacts: 2, chats: 2 });

  await see(ana, sent);
  expect(await badgesOf(ana)).toEqual({ bell: 1, contacts: 1, chats: 1 });
  await say(server, marta, ana, 'Bring balls');
  await waitForReminders();
  expect(await noticesOf(ana, `/chats/${sent.card.threadId}`)).toHaveLength(1);
});

test('the words around a seen card stay unread', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await say(server, marta, ana, 'Friday?');
  await inviteInChat(marta, ana);
  await say(server, marta, ana, 'Or Saturday');
  await markSeen(ana, await noticesOf(ana));
  expect(await badgesOf(ana)).toEqual({ ...NONE, chats: 2 });
});

test('an invite that changed after its notice was shown stays new', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const { invite } = await inviteInChat(marta, ana);
  const shown = await noticesOf(ana);
  await propose(marta, invite, { startsAt: inHours(50) });
  await markSeen(ana, shown);
  expect(await badgesOf(ana)).toEqual({ bell: 1, contacts: 1, chats: 1 });
});

test('a request to connect, and its answer, are seen with their notices', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(marta, ana);
  expect(await badgesOf(ana)).toEqual({ ...NONE, bell: 1, contacts: 1 });
  await markSeen(ana, await noticesOf(ana));
  expect(await badgesOf(ana)).toEqual(NONE);

  await answerRequest(ana, marta, 'accepted');
  expect(await badgesOf(marta)).toEqual({ ...NONE, bell: 1, contacts: 1 });
  await markSeen(marta, await noticesOf(marta));
  expect(await badgesOf(marta)).toEqual(NONE);
});
