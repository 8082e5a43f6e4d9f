import { UNDISCLOSED } from '@core/age/storeRange';
import { childActivityApi } from '@core/api/childActivity';
import { guardianApi, youthApi } from '@core/api/guardians';
import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../../../../dev/demo/logins';
import { say } from '../../../support/chat';
import { invite } from '../../../support/invites';
import type { AreaWalk } from '../world';

const own = { access: 'account', adult: 200, youth: 200 } as const;
const notTheirs = { access: 'adult', adult: 404, youth: 403 } as const;

export const walk: AreaWalk = async ({ server, child, childFriend }) => {
  const { id: messageId, threadId } = await say(server, childFriend, child, 'Ask your mum');
  const { id: inviteId } = await invite(childFriend, child);
  const params = { id: child.id, threadId, messageId, inviteId };
  const { dashboard, deleteChild, ...aboutChild } = guardianApi;
  return [
    {
      route: youthApi.nameGuardian,
      input: ({ email }) => ({ body: { guardianEmail: email } }),
      ...own,
      adult: 400,
      youth: 400,
    },
    {
      route: youthApi.askGuardian,
      input: { body: { subject: 'court', subjectId: randomUUID() } },
      access: 'active',
      adult: 403,
      youth: 404,
    },
    { route: youthApi.ageCheck, ...own },
    { route: youthApi.answerAgeCheck, input: { body: UNDISCLOSED }, ...own },
    { route: dashboard, ...notTheirs, adult: 200 },
    { route: deleteChild, input: { params, body: { password: DEMO_PASSWORD } }, ...notTheirs },
    ...Object.values({ ...aboutChild, ...childActivityApi }).map((route) => ({
      route,
      input: { params, body: route.body && { reason: 'spam' } },
      ...notTheirs,
    })),
  ];
};
