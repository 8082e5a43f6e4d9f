/** Every pair of changes, in both orders, to a youth and to an adult. */
import { Refusal } from '@core/api/errors';
import { guardianApi } from '@core/api/guardians';
import { playersApi } from '@core/api/players';
import { tournamentsApi } from '@core/api/tournaments';
import { courtsApi } from '@core/api/courts';
import { loadViewer } from '@server/accounts/viewer';
import { sendAppeal } from '@server/moderation/appeals';
import { rankEntries } from '@server/ranking/tables';
import { and, eq, isNotNull } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { agree, scheduleOf } from '../../support/invites';
import { playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { signInAgain } from '../../support/signIn';
import { openEvent } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';
import { accountChanges, standingOf } from './model';

const server = await serverForFile({ parts: { mailer: { send: async () => {} } } });
const CHANGES = accountChanges(server, await addOperator(server));
const strangers = { adult: await server.addUser(), youth: await server.addYouth() };

const pairsOf = (names) =>
  names.flatMap((first) => without(names, first).map((second) => [first, second]));
const viewerOf = ({ id }) => server.act((ctx) => loadViewer(ctx, id));
const opens = async (user, route, { id }) => (await user.send(route, { params: { id } })).ok;

/** Makes the changes, checks what holds for any account, and returns what the model says is left. */
async function change(user, friend, start, names) {
  await playMatch(user, friend);
  await agree(user, friend);
  let [state, hasPlan] = [start, true];
  for (const { make, leaves } of names.map((name) => CHANGES[name])) {
    // One that doesn't apply, such as restoring an account in good standing, is refused.
    await make(user).catch((error) => expect(error).toBeInstanceOf(Refusal));
    if (!state.isDeleted) state = { ...state, ...leaves(state) };
    hasPlan &&= standingOf(state) === 'active' && state.pool === start.pool;
  }

  const { pool, band, consent, isDeleted } = state;
  const standing = standingOf(state);
  const ranked = await server.act(({ db }) =>
    db
      .select()
      .from(rankEntries)
      .where(and(eq(rankEntries.userId, user.id), isNotNull(rankEntries.band))),
  );
  expect({
    ...(await viewerOf(user)),
    signsIn: await signInAgain(server, user.email).then(Boolean, () => false),
    isSeenByAdults: await opens(strangers.adult, playersApi.profile, user),
    isSeenByYouth: await opens(strangers.youth, playersApi.profile, user),
    hasPlan: (await scheduleOf(friend)).length > 0,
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

test.each(pairsOf(Object.keys(CHANGES)))('a youth after %s, then %s', async (...names) => {
  const youth = await server.addYouth({ age: 17 });
  await server.act((ctx) => sendAppeal(ctx, youth, 'So that an operator can see me'));
  const start = { pool: 'youth', band: 'u18', consent: 'approved', hasGuardian: true };
  const left = await change(youth, await server.addYouth(), start, names);

  expect(await opens(youth.guardian, guardianApi.child, youth)).toBe(
    left.hasGuardian && left.pool === 'youth' && !left.isDeleted,
  );
});

const OF_ADULTS = without(Object.keys(CHANGES), 'revocation', 'approval', 'the guardian’s leaving');

test.each(pairsOf(OF_ADULTS))('an adult after %s, then %s', async (...names) => {
  const adult = await addMember(server);
  const child = await server.addUser({ age: 13, guardian: adult });
  const [court, event] = [await addCourt(adult), await openEvent(adult)];
  const left = await change(adult, await server.addUser(), { pool: 'adult', band: 'adult' }, names);

  const isAdult = left.pool === 'adult' && !left.isDeleted;
  expect({
    isMember: (await viewerOf(adult)).isMember,
    child: (await viewerOf(child)).standing,
    hasCourt: await opens(strangers.adult, courtsApi.get, court),
    hasEvent: await opens(strangers.adult, tournamentsApi.get, event),
  }).toEqual({
    isMember: isAdult,
    child: isAdult ? 'active' : 'awaiting_guardian',
    hasCourt: left.standing === 'active',
    hasEvent: left.standing === 'active',
  });
});
