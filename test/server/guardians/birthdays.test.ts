import { accountsApi } from '@core/api/accounts';
import { chatApi } from '@core/api/chat';
import { childActivityApi } from '@core/api/childActivity';
import { guardianApi } from '@core/api/guardians';
import { playersApi } from '@core/api/players';
import { scheduleApi } from '@core/api/schedule';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { CITIES } from '../../support/database';
import { agree } from '../../support/invites';
import { confirm, logWin, matchOf, playMatch, pointsOf, rankingOf } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { openEvent } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
async function sweepAt(instant) {
  server.clock.set(instant);
  await server.sweep();
}
const birthdayNotices = async (user) =>
  (await noticesOf(user)).filter((text) => /^On |birthday|adult/.test(text));

test('a birthday moves a youth and their points up a band, with one notice two weeks before', async () => {
  server.clock.set('2030-02-01T12:00:00Z');
  const youth = await server.addYouth({ name: 'Tia', birthDate: '2014-03-10' });
  await playMatch(youth, await server.addYouth());
  await sweepAt('2030-02-23T23:00:00Z');
  expect(await birthdayNotices(youth)).toEqual([]);

  await sweepAt('2030-02-24T00:01:00Z');
  await sweepAt('2030-03-09T23:00:00Z');
  expect(await birthdayNotices(youth.guardian)).toEqual(['On 10 March Tia moves up to U18.']);
  expect((await rankingOf(youth, { band: 'u16' })).items[0]).toMatchObject({
    player: { name: 'Tia' },
    points: 30,
  });

  await sweepAt('2030-03-10T00:01:00Z');
  await Promise.all([server.sweep(), server.sweep()]);
  expect((await rankingOf(youth, { band: 'u18' })).items[0]).toMatchObject({
    player: { name: 'Tia' },
    points: 30,
  });
  expect(await birthdayNotices(youth)).toEqual([
    'Happy birthday! You now play in U18.',
    'On 10 March you move up to U18. Your points come with you.',
  ]);
});

test('at 18, by the city’s clock, youth mode ends and the history stays', async () => {
  server.clock.set('2031-06-01T12:00:00Z');
  const cityId = CITIES.tokyo;
  const youth = await server.addYouth({ name: 'Ken', birthDate: '2013-06-05', cityId });
  const friend = await server.addYouth({ age: 17, cityId });
  const adult = await server.addUser({ cityId });
  const played = await playMatch(youth, friend);
  const unanswered = await logWin(youth, friend, { score: '6-0 6-0' });
  const { threadId } = await say(server, youth, friend, 'Rematch?');
  await agree(youth, friend, { startsAt: '2031-06-08T09:00:00Z' });
  const days = { startDay: '2031-06-03', endDay: '2031-06-09' };
  const event = await openEvent(adult, { ...days, ageBand: 'u18', format: 'knockout' });
  await event.admit(youth, friend);
  await event.draw();
  const params = { id: youth.id };

  await sweepAt('2031-06-04T14:50:00Z');
  expect((await youth.call(accountsApi.me)).pool).toBe('youth');
  await sweepAt('2031-06-04T15:00:00Z');
  expect(await youth.call(accountsApi.me)).toMatchObject({ pool: 'adult', guardianEmail: null });

  expect((await youth.guardian.call(guardianApi.dashboard)).children).toEqual([]);
  expect((await youth.guardian.send(childActivityApi.chats, { params })).status).toBe(404);
  expect(await birthdayNotices(youth.guardian)).toEqual([
    expect.stringMatching(/^Ken is an adult now/),
    expect.stringMatching(/^On 5 June Ken turns 18/),
  ]);
  expect((await adult.send(playersApi.profile, { params })).status).toBe(200);
  expect((await friend.send(playersApi.profile, { params })).status).toBe(404);
  expect((await friend.call(scheduleApi.list)).items).toEqual([]);
  expect((await event.get()).status).toBe('finished');

  for (const sender of [{ ...youth, pool: 'adult' }, friend])
    await expect(say(server, sender, { threadId }, 'Still there?')).rejects.toHaveProperty(
      'reason',
    );
  expect((await youth.call(chatApi.messages, { params: { id: threadId } })).items).toHaveLength(1);
  await expect(confirm(friend, unanswered)).rejects.toMatchObject({ code: 'conflict' });
  expect((await matchOf(youth, played)).status).toBe('confirmed');
  expect(await pointsOf([youth, friend])).toEqual([0, 5]);
});
