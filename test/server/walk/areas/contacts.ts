import { connectionsApi, contactsApi } from '@core/api/contacts';
import { noticesApi } from '@core/api/notices';
import type { AreaWalk } from '../world';

const own = { access: 'active', adult: 200, youth: 200 } as const;
const adultsOnly = { access: 'active', adult: 200, youth: 404 } as const;
const youthOnly = { access: 'active', adult: 404, youth: 200 } as const;
const closed = { access: 'active', adult: 404, youth: 404 } as const;

export const walk: AreaWalk = async ({ owner, partner, child }) => {
  await partner.call(connectionsApi.request, { params: { id: owner.id } });
  const received = { params: { box: 'received' } } as const;
  const { items: entries } = await owner.call(contactsApi.list, { ...received, query: {} });
  const { items: notices } = await owner.call(noticesApi.unseen);
  const towards = ({ id }, expected) => [
    { route: connectionsApi.get, input: { params: { id } }, ...expected },
    { route: connectionsApi.request, input: { params: { id } }, ...expected },
    {
      route: connectionsApi.answer,
      input: { params: { id }, body: { answer: 'accepted' } },
      ...closed,
    },
    { route: connectionsApi.remove, input: { params: { id } }, ...own, blocked: 200 },
  ];
  return [
    ...towards(owner, adultsOnly),
    ...towards(child, youthOnly),
    { route: connectionsApi.list, ...own },
    { route: contactsApi.badges, ...own },
    { route: contactsApi.list, input: received, ...own },
    { route: contactsApi.markSeen, input: { ...received, body: { entries } }, ...own },
    { route: noticesApi.list, ...own },
    { route: noticesApi.unseen, ...own },
    { route: noticesApi.markSeen, input: { body: { ids: notices.map(({ id }) => id) } }, ...own },
  ];
};
