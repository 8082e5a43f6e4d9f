import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { connectionsApi } from '@core/api/contacts';
import { invitesApi } from '@core/api/invites';
import { matchesApi } from '@core/api/matches';
import { mirrorApi } from '@core/api/mirror';
import { noticesApi } from '@core/api/notices';
import { calendarApi, scheduleApi } from '@core/api/schedule';
import { randomUUID } from 'node:crypto';
import { say } from '../../../support/chat';
import { answerRequest, askToConnect, boxOf, markShown } from '../../../support/contacts';
import {
  agree,
  inHours,
  join,
  postOpen,
  propose,
  singles,
  withdraw,
} from '../../../support/invites';
import { confirm, dispute, logWin, matchBody, matchOf, writeNote } from '../../../support/matches';
import { SESSION } from '../../../support/mirror/session';
import { at, REPORT, type Writes } from '../repeater';

export const contacts: Writes = async ({ server, adult }) => {
  const [ana, rui] = [await adult(), await adult()];
  await askToConnect(ana, rui);
  await markShown(rui, 'received', await boxOf(rui, 'received'));
  await answerRequest(rui, ana, 'accepted');
  const { items } = await ana.call(noticesApi.unseen);
  await ana.call(noticesApi.markSeen, { body: { ids: items.map(({ id }) => id) } });
  await ana.call(chatApi.propose, at(rui, { ...singles(), opponentIds: [rui.id] }));
  await ana.call(chatApi.report, at(await say(server, rui, ana, 'No'), REPORT));
  await ana.call(connectionsApi.remove, at(rui));
  await ana.call(blocksApi.block, at(rui));
  await ana.call(blocksApi.unblock, at(rui));
};

export const invites: Writes = async ({ adult }) => {
  const [ana, rui, eva] = [await adult(), await adult(), await adult()];
  const agreed = await agree(ana, rui);
  await ana.call(scheduleApi.skipScore, at(agreed));
  await propose(rui, agreed, { startsAt: inHours(50) });
  await withdraw(ana, agreed);
  const open = await postOpen(ana, { discipline: 'doubles', playersWanted: 3 });
  await join(rui, open);
  await ana.call(invitesApi.addPlayer, at(open, { playerId: eva.id }));
  await ana.call(calendarApi.replaceAddress);
  await ana.call(calendarApi.removeAddress);
};

export const matches: Writes = async ({ adult }) => {
  const [ana, rui] = [await adult(), await adult()];
  const id = await logWin(ana, rui);
  await dispute(rui, id);
  const { version } = await matchOf(ana, id);
  await ana.call(matchesApi.edit, at({ id }, matchBody(rui, { score: '6-4 6-4', version })));
  await confirm(rui, id, (await matchOf(rui, id)).version);
  await writeNote(ana, id, 'Served well');
  await rui.call(matchesApi.report, at({ id }, REPORT));
  await ana.call(matchesApi.withdraw, at({ id: await logWin(ana, await adult()) }));
};

export const mirror: Writes = async ({ adult }) => {
  const [ana, session] = [await adult(), { id: randomUUID() }];
  await ana.call(mirrorApi.save, at(session, SESSION));
  await ana.call(mirrorApi.remove, at(session));
};
