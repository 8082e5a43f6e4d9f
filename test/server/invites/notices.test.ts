import { noticesApi } from '@core/api/notices';
import { profileApi } from '@core/api/profile';
import { notify } from '@server/notices/notify';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { askToConnect, unseenNotices } from '../../support/contacts';
import { CITIES } from '../../support/database';
import {
  agree,
  anaAndMarta,
  answer,
  inHours,
  invite,
  propose,
  seenBy,
  withdraw,
} from '../../support/invites';
import { logWin } from '../../support/matches';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
afterEach(() => server.clock.set(new Date()));

const mailTo = ({ email }) => server.inbox.messages.filter(({ to }) => to === email);
const remindersOf = async (player) =>
  (await unseenNotices(player)).filter((text) => text.includes('coming up'));

async function sweepAfter(duration) {
  server.clock.advance(duration);
  await server.sweep();
  await server.jobsDone();
}

test('notices that stay unseen are mailed once, together, with their links', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const sent = await invite(ana, marta);
  await sweepAfter({ minutes: 10 });
  const matchId = await logWin(ana, marta);
  expect(mailTo(marta)).toEqual([]);

  await sweepAfter({ minutes: 6 });
  await sweepAfter({ minutes: 60 });
  expect(mailTo(marta)).toMatchObject([{ subject: '2 things are waiting for you on Letcord' }]);
  expect(mailTo(marta)[0].text).toContain(`${server.url}/invites/${sent.id}`);
  expect(mailTo(marta)[0].text).toContain(`${server.url}/matches/${matchId}`);
});

test('a mail tells the time on the match’s own clock', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await invite(ana, marta, {
    cityId: CITIES.tokyo,
    startsAt: `${inHours(72).slice(0, 10)}T09:30:00Z`,
  });
  await sweepAfter({ minutes: 16 });
  expect(mailTo(marta)[0].subject).toMatch(
    /^Ana Silva invited you to play on \w+day \d+ \w+ at 18:30\.$/,
  );
});

test('nothing is mailed that was seen, answered or turned off', async () => {
  const [ana, saw, answered, optedOut] = await Promise.all(range(4).map(() => server.addUser()));
  await optedOut.call(profileApi.updatePreferences, { body: { wantsNoticeMail: false } });
  await askToConnect(ana, optedOut);
  await askToConnect(ana, saw);
  const { items } = await saw.call(noticesApi.unseen);
  await saw.call(noticesApi.markSeen, { body: { ids: [items[0].id] } });
  await agree(ana, answered);
  await sweepAfter({ minutes: 16 });
  expect([ana, saw, answered, optedOut].map((user) => mailTo(user).length)).toEqual([1, 0, 0, 0]);
});

test('an agreed match is reminded of once, two hours before, and again when it is moved', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const match = await agree(ana, marta, { startsAt: inHours(5) });
  await invite(ana, marta, { startsAt: inHours(4.9) });
  await withdraw(ana, await agree(ana, marta, { startsAt: inHours(4.8) }));
  await sweepAfter({ minutes: 170 });
  expect(await remindersOf(ana)).toEqual([]);
  await sweepAfter({ minutes: 11 });
  await sweepAfter({ minutes: 1 });
  expect([(await remindersOf(ana)).length, (await remindersOf(marta)).length]).toEqual([1, 1]);

  await propose(ana, match, { startsAt: inHours(9) });
  await answer(marta, await seenBy(marta, match), 'accepted');
  expect(await remindersOf(marta)).toEqual([]);
  await sweepAfter({ hours: 4 });
  expect(await remindersOf(marta)).toHaveLength(1);
});

test('the list runs latest first, in pages, and keeps 90 days', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await server.act(async (ctx) => {
    for (const age of range(0, 120, 2))
      await notify({ ...ctx, now: subDays(ctx.now, age + 1) }, [ana.id], {
        kind: 'membershipEnded',
        link: `/${age}`,
      });
  });
  await server.sweep();
  const first = await ana.call(noticesApi.list, { query: {} });
  const second = await ana.call(noticesApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ link }) => Number(link.slice(1)))).toEqual(
    range(0, 90, 2),
  );

  const body = { ids: first.items.map(({ id }) => id) };
  await marta.call(noticesApi.markSeen, { body });
  expect(await ana.call(noticesApi.unseen)).toMatchObject({
    count: 45,
    items: first.items,
    earlier: second.items.map(({ id, link }) => ({ id, link })),
  });
  await ana.call(noticesApi.markSeen, { body });
  expect((await ana.call(noticesApi.unseen)).count).toBe(15);
});
