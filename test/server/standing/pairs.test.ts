/** Every pair of changes, in both orders, to a youth and to an adult. */
import { accountsApi } from '@core/api/accounts';
import { Refusal } from '@core/api/errors';
import { guardianApi } from '@core/api/guardians';
import { playersApi } from '@core/api/players';
import { scheduleApi } from '@core/api/schedule';
import { tournamentsApi } from '@core/api/tournaments';
import { courtsApi } from '@core/api/courts';
import { loadViewer } from '@server/accounts/viewer';
import { sendAppeal } from '@server/moderation/appeals';
import { rankEntries } from '@server/ranking/tables';
import { and, eq, isNotNull } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { agree } from '../../support/invites';
import { playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { openEvent } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';
import { accountChanges, standingOf } from './model';
import { rolledBack } from './rolledBack';

const server = await serverForFile({ parts: { mailer: { send: async () => {} } } });
const operator = await addOperator(server);
const strangers = { adult: await server.addUser(), youth: await server.addYouth() };
const friends = { adult: await server.addUser(), youth: await server.addYouth() };

const youth = await server.addYouth({ age: 17 });
await server.act((ctx) => sendAppeal(ctx, youth, 'So that an operator can see me'));
const adult = await addMember(server);
const child = await server.addUser({ age: 13, guardian: adult });
const [court, event] = [await addCourt(adult), await openEvent(adult)];
for (const user of [youth, adult]) {
  await playMatch(user, friends[user.pool]);
  await agree(user, friends[user.pool]);
}
await server.sweep();

const NAMES = Object.keys(accountChanges(server, operator));
const pairsOf = (names) =>
  names.flatMap((first) => without(names, first).map((second) => [first, second]));
const viewerOf = (trial, { id }) => trial.act((ctx) => loadViewer(ctx, id));

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );
const opens = (user, route, { id }) => isAllowed(user.call(route, { params: { id } }));

/** Makes the changes, checks what holds for any account, and returns what the model says is left. */
async function change(trial, user, start, names) {
  const { act, as } = trial;
  const changes = accountChanges(trial, as(operator));
  let [state, hasPlan] = [start, true];
  for (const { make, leaves } of names.map((name) => changes[name])) {
    // One that doesn't apply, such as restoring an account in good standing, is refused.
    await isAllowed(make({ ...user, guardian: as(user.guardian) }));
    if (!state.isDeleted) state = { ...state, ...leaves(state) };
    hasPlan &&= standingOf(state) === 'active' && state.pool === start.pool;
  }

  const { pool, band, consent, isDeleted } = state;
  const standing = standingOf(state);
  const ranked = await act(({ db }) =>
    db
      .select()
      .from(rankEntries)
      .where(and(eq(rankEntries.userId, user.id), isNotNull(rankEntries.band))),
  );
  const body = { address: user.email, password: DEMO_PASSWORD };
  expect({
    ...(await viewerOf(trial, user)),
    signsIn: await isAllowed(as(null).call(accountsApi.signIn, { body })),
    isSeenByAdults: await opens(as(strangers.adult), playersApi.profile, user),
    isSeenByYouth: await opens(as(strangers.youth), playersApi.profile, user),
    hasPlan: (await as(friends[start.pool]).call(scheduleApi.list, {})).items.length > 0,
    rankedIn: ranked.map((entry) => entry.band),
  }).toMatchObject({
    standing,
    pool,
    signsIn: !isDeleted && !(pool === 'youth' && consent === 'revoked'),
    isSeenByAdults: standing === 'active' && pool === 'adult',
    isSeenByYouth: standing === 'active' && pool === 'youth',
    hasPlan,
    rankedIn: pool === start.pool && !isDeleted ? [band] : [],
  });
  return { ...state, standing };
}

test.each(pairsOf(NAMES))('a youth after %s, then %s', (...names) =>
  rolledBack(server, async (trial) => {
    const start = { pool: 'youth', band: 'u18', consent: 'approved', hasGuardian: true };
    const left = await change(trial, youth, start, names);

    expect(await opens(trial.as(youth.guardian), guardianApi.child, youth)).toBe(
      left.hasGuardian && left.pool === 'youth' && !left.isDeleted,
    );
  }),
);

const OF_ADULTS = without(NAMES, 'revocation', 'approval', 'the guardian’s leaving');

test.each(pairsOf(OF_ADULTS))('an adult after %s, then %s', (...names) =>
  rolledBack(server, async (trial) => {
    const left = await change(trial, adult, { pool: 'adult', band: 'adult' }, names);

    const isAdult = left.pool === 'adult' && !left.isDeleted;
    expect({
      isMember: (await viewerOf(trial, adult)).isMember,
      child: (await viewerOf(trial, child)).standing,
      hasCourt: await opens(trial.as(strangers.adult), courtsApi.get, court),
      hasEvent: await opens(trial.as(strangers.adult), tournamentsApi.get, event),
    }).toEqual({
      isMember: isAdult,
      child: isAdult ? 'active' : 'awaiting_guardian',
      hasCourt: left.standing === 'active',
      hasEvent: left.standing === 'active',
    });
  }),
);
