import { careerApi } from '@core/api/club/career';
import { profileApi } from '@core/api/profile';
import { voidMatch } from '@server/matches/answers';
import { deleteAccount } from '@server/privacy/deletion';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { logWin, playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { openEvent } from '../../support/tournaments';
import { serverAt } from './stoppedClock';

const server = await serverAt('2027-02-01T12:00:00Z');

const careerOf = (member, query?) => member.call(careerApi.get, { query });

/** Plays out results such as "WWL", from the first player's view. */
async function play(player, opponent, results, details?) {
  for (const result of results)
    await (result === 'W'
      ? playMatch(player, opponent, details)
      : playMatch(opponent, player, details));
}

/** Four wins make 120 points. */
async function addClass4(draft) {
  const player = await server.addUser(draft);
  await play(player, await server.addUser(), 'WWWW');
  return player;
}

test.each([
  [['padel', 'tennis'], { sport: 'padel', discipline: 'doubles' }],
  [[], { sport: 'tennis', worthInviting: [] }],
])('a member who plays %o starts with an empty career', async (sports, expected) => {
  expect(await careerOf(await addMember(server, { sports }))).toMatchObject({
    ...expected,
    points: 0,
    position: null,
    rival: null,
    classesReached: [],
    bestWins: [],
    titles: [],
  });
});

test('the rival is the most-played opponent, and the closest record breaks a tie', async () => {
  const member = await addMember(server);
  const [oneSided, close] = [await server.addUser(), await server.addUser()];
  await play(member, close, 'WLW');
  await play(member, oneSided, 'WWW', { playedOn: '2027-01-20' });
  await logWin(member, oneSided, { isRematch: true });
  expect((await careerOf(member)).rival).toMatchObject({
    player: { id: close.id },
    won: 2,
    lost: 1,
    canInvite: true,
  });

  await play(member, oneSided, 'L', { isFriendly: true, sport: 'padel', playedOn: '2027-01-25' });
  expect((await careerOf(member)).rival).toMatchObject({
    sport: 'padel',
    player: { id: oneSided.id },
    won: 3,
    lost: 1,
  });
  await server.act((ctx) => deleteAccount(ctx, oneSided.id));
  expect((await careerOf(member)).rival.player.id).toBe(close.id);
});

test('the story has each class on the day played and the best win, and forgets a match that is struck out', async () => {
  const member = await addMember(server);
  const favourite = await addClass4({ name: 'Fran Favourite' });
  // Logged in one sitting, the latest first.
  const upset = await playMatch(member, favourite, { playedOn: '2027-01-20' });
  await play(member, await server.addUser(), 'WW', { playedOn: '2026-12-01' });

  const career = await careerOf(member);
  expect(career).toMatchObject({
    points: 100,
    classesReached: [
      { rankClass: 5, day: '2026-12-01' },
      { rankClass: 4, day: '2027-01-20' },
    ],
  });
  expect(career.bestWins[0]).toMatchObject({
    id: upset,
    opposingClass: 4,
    opponents: [{ name: 'Fran Favourite' }],
  });

  await server.act((ctx) => voidMatch(ctx, upset));
  expect(await careerOf(member)).toMatchObject({
    points: 60,
    classesReached: [{ rankClass: 5 }],
    bestWins: [{ opposingClass: 5 }, { opposingClass: 5 }],
  });
});

test('a tournament is a title for its winner alone', async () => {
  const finalists = [await addMember(server), await addMember(server)];
  const cup = await openEvent(await server.addUser(), {
    name: 'Belém Cup',
    format: 'knockout',
    startDay: '2027-02-01',
    endDay: '2027-02-01',
  });
  await cup.admit(...finalists);
  await cup.draw();
  await cup.enter(0, '6-0 6-0');
  const careers = await Promise.all(finalists.map((finalist) => careerOf(finalist)));
  expect(careers.flatMap(({ titles }) => titles)).toEqual([
    { id: cup.id, name: 'Belém Cup', endDay: '2027-02-01' },
  ]);
});

test('singles and doubles have a story each', async () => {
  const member = await addMember(server);
  const [partner, ...opponents] = await Promise.all([1, 2, 3].map(() => server.addUser()));
  await playMatch(member, opponents, { partner: { userId: partner.id } });
  expect(await careerOf(member)).toMatchObject({ discipline: 'doubles', points: 30 });
  expect(await careerOf(member, { sport: 'tennis', discipline: 'singles' })).toMatchObject({
    points: 0,
    bestWins: [],
  });
});

test('whom to invite starts with a higher class near my level, and leaves out the hidden', async () => {
  const cityId = CITIES.porto;
  const member = await addMember(server, { cityId, level: 3 });
  await addClass4({ name: 'Within Reach', cityId, level: 4 });
  await addClass4({ name: 'Far Better', cityId, level: 6 });
  await (
    await addClass4({ cityId, level: 3 })
  ).call(profileApi.updatePreferences, { body: { isHidden: true } });
  await server.addUser({ name: 'Same Level', cityId, level: 3 });
  await server.addUser({ name: 'Near Level', cityId, level: 2.5 });
  await server.addYouth({ cityId, level: 3 });
  expect((await careerOf(member)).worthInviting).toMatchObject([
    { name: 'Within Reach', points: 120 },
    { name: 'Same Level', points: 0 },
    { name: 'Near Level' },
  ]);
});
