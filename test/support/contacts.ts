import { connectionsApi, contactsApi, type Box } from '@core/api/contacts';
import { noticesApi } from '@core/api/notices';
import { noticeText } from '@core/notices';
import type { TestUser } from './server';

export async function askToConnect(from: TestUser, { id }: TestUser) {
  return (await from.call(connectionsApi.request, { params: { id } })).tie;
}

export function answerRequest(player: TestUser, { id }: TestUser, answer: 'accepted' | 'declined') {
  return player.call(connectionsApi.answer, { params: { id }, body: { answer } });
}

export async function connect(from: TestUser, to: TestUser) {
  await askToConnect(from, to);
  await answerRequest(to, from, 'accepted');
}

export async function boxOf(player: TestUser, box: Box) {
  return (await player.call(contactsApi.list, { params: { box }, query: {} })).items;
}

export function markShown(player: TestUser, box: Box, entries: { id: string; at: string }[]) {
  return player.call(contactsApi.markSeen, { params: { box }, body: { entries } });
}

/** The sentences under someone's bell, latest first, with "…" for a time. */
export async function unseenNotices(user: TestUser) {
  return (await user.call(noticesApi.unseen)).items.map((notice) => noticeText(notice, () => '…'));
}
