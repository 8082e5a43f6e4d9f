import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import type { SocketService } from '../live/connection';
import { serveSockets } from '../live/serveSockets';
import { blockPlayer, listBlocked, unblockPlayer } from './blocks';
import { describeChatWith, toChat } from './describeChat';
import { countUnread, listChats } from './listChats';
import { proposeMatch } from './proposeMatch';
import { markRead } from './readMarks';
import { readMessages } from './readMessages';
import { remindOfUnread } from './remindOfUnread';
import { reportMessage } from './reportMessage';
import { requireMembership } from './membership';
import { sendMessage } from './sendMessage';

const answer: SocketService['answer'] = async (ctx, viewer, call) => {
  if (call.type === 'send') return sendMessage(ctx, viewer, call);
  await markRead(ctx, viewer, call.threadId, call.number);
  return null;
};

export const chatArea: Area = {
  extend: async (app, runtime, fanOut) => serveSockets(app, { runtime, fanOut, answer }),
  sweeps: [remindOfUnread],
  routes: [
    route(chatApi.list, (ctx, { viewer, query }) => listChats(ctx, viewer, query.cursor)),
    route(chatApi.unread, async (ctx, { viewer }) => ({ count: await countUnread(ctx, viewer) })),
    route(chatApi.get, async (ctx, { viewer, params }) =>
      toChat(viewer, await requireMembership(ctx, viewer, { threadId: params.id })),
    ),
    route(chatApi.withPlayer, (ctx, { viewer, params }) =>
      describeChatWith(ctx, viewer, params.id),
    ),
    route(chatApi.propose, (ctx, { viewer, params, body }) =>
      proposeMatch(ctx, viewer, params.id, body),
    ),
    route(chatApi.messages, (ctx, { viewer, params, query }) =>
      readMessages(ctx, viewer, params.id, query),
    ),
    route(chatApi.report, (ctx, { viewer, params, body }) =>
      finished(reportMessage(ctx, viewer, params.id, body)),
    ),
    route(blocksApi.list, (ctx, { viewer, query }) => listBlocked(ctx, viewer, query.cursor)),
    route(blocksApi.block, (ctx, { viewer, params }) =>
      finished(blockPlayer(ctx, viewer, params.id)),
    ),
    route(blocksApi.unblock, (ctx, { viewer, params }) =>
      finished(unblockPlayer(ctx, viewer, params.id)),
    ),
  ],
};
