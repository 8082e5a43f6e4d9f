import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { LIVE_PATH } from '@core/api/live';
import { say } from '../../../support/chat';
import { postOpen, singles } from '../../../support/invites';
import type { AreaWalk } from '../world';

const own = { access: 'active', adult: 200, youth: 200 } as const;
const hidden = { access: 'active', adult: 404, youth: 404 } as const;
const at = (id) => ({ params: { id } });

const proposalTo = ({ id }) => ({ ...at(id), body: { ...singles(), opponentIds: [id] } });

export const walk: AreaWalk = async ({ server, owner, partner, child, childFriend }) => {
  const said = [
    await say(server, owner, partner, 'Saturday?'),
    await say(server, child, childFriend, 'After school?'),
  ];
  for (const host of [owner, child])
    said.push(await say(server, host, { threadId: (await postOpen(host)).id }, 'Who has balls?'));
  // Of their own, or the blocks would hide the owner and the child from the rest of the walk.
  const adultPest = await server.addUser();
  const youthPest = await server.addYouth();
  return [
    // Without an upgrade there is nothing behind the gate.
    { route: { method: 'GET', path: LIVE_PATH }, access: 'account', adult: 404, youth: 404 },
    { route: chatApi.list, ...own },
    { route: chatApi.unread, ...own },
    { route: chatApi.withPlayer, input: at(owner.id), ...own, youth: 404 },
    { route: chatApi.withPlayer, input: at(child.id), ...own, adult: 404 },
    ...said.flatMap(({ id, threadId }) => [
      { route: chatApi.get, input: at(threadId), ...hidden },
      { route: chatApi.messages, input: at(threadId), ...hidden },
      { route: chatApi.report, input: { ...at(id), body: { reason: 'spam' } }, ...hidden },
    ]),
    { route: chatApi.propose, input: proposalTo(adultPest), ...own, access: 'player', youth: 404 },
    { route: chatApi.propose, input: proposalTo(youthPest), ...own, access: 'player', adult: 404 },
    { route: blocksApi.block, input: at(adultPest.id), ...own, youth: 404 },
    { route: blocksApi.block, input: at(youthPest.id), ...own, adult: 404 },
    { route: blocksApi.list, ...own },
    { route: blocksApi.unblock, input: at(child.id), ...own },
  ];
};
