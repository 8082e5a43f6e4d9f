import { appealsApi } from '@core/api/appeals';
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { playersApi } from '@core/api/players';
import type { AreaWalk } from '../world';

const own = { access: 'account', adult: 200, youth: 200 } as const;

export const walk: AreaWalk = async ({ child, childFriend, operator }) => {
  const message = { body: { text: 'My birth date is wrong.' } };
  await child.call(appealsApi.send, message);
  await childFriend.call(playersApi.report, { params: { id: child.id }, body: { reason: 'spam' } });
  const { appeal, reports } = await operator.call(accountModerationApi.account, {
    params: { id: child.id },
  });

  const closed = (id) => (route) => ({
    route,
    input: {
      params: { id, subjectId: id, photoId: id },
      body: route.body && { note: 'Mine', address: child.email, birthDate: child.birthDate },
    },
    access: 'operator' as const,
    adult: 404,
    youth: 404,
  });
  const { answerAppeal, ...aboutReports } = moderationApi;
  return [
    { route: appealsApi.mine, ...own },
    { route: appealsApi.send, input: message, ...own },
    closed(appeal.id)(answerAppeal),
    ...Object.values(aboutReports).map(closed(reports[0].id)),
    ...Object.values(accountModerationApi).map(closed(child.id)),
  ];
};
