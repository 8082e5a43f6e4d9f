import { courtsApi } from '@core/api/courts';
import { guardianApi, youthApi } from '@core/api/guardians';
import { tournamentsApi } from '@core/api/tournaments';
import { pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { ownDataOf } from '../../support/ownData';
import { signInAgain } from '../../support/signIn';
import { openEvent } from '../../support/tournaments';
import { addCourt, rate, reviewsOf } from '../courts/anyCourt';
import { enjoyTheClub } from '../privacy/useEveryArea';
import { serverForFile } from '../serverForFile';
import { accountChanges } from './model';

const server = await serverForFile();
const operator = await addOperator(server);
const CHANGES = accountChanges(server, operator);

const ADULTS_TABLES = [
  'courts',
  'reviews',
  'tournaments',
  'trips',
  'health_days',
  'club_groups',
  'event_guests',
  'subscriptions',
];

test('a mistaken birth date hides what only an adult may have, and its correction brings it all back', async () => {
  const [user, other] = [await server.addUser(), await addMember(server)];
  await enjoyTheClub({ server, operator }, user, other);
  const [court, event, reviewed] = [
    await addCourt(user),
    await openEvent(user),
    await addCourt(other),
  ];
  await rate(user, reviewed, 2, 'Puddles');
  const inSight = async () => [
    (await other.send(courtsApi.get, { params: court })).ok,
    (await other.send(tournamentsApi.get, event)).ok,
    (await reviewsOf(other, reviewed)).length > 0,
  ];
  const before = pick(await ownDataOf(user), ADULTS_TABLES);
  expect(Object.keys(before)).toEqual(ADULTS_TABLES);

  await CHANGES['a birth date of 15'].make(user);
  const guardian = await server.addUser();
  const again = await signInAgain(server, user.email);
  await again.call(youthApi.nameGuardian, { body: { guardianEmail: guardian.email } });
  await guardian.call(guardianApi.approve, { params: user });
  expect(await inSight()).toEqual([false, false, false]);

  await CHANGES['a birth date of 30'].make(user);
  expect(await inSight()).toEqual([true, true, true]);
  expect(pick(await ownDataOf(again), ADULTS_TABLES)).toEqual(before);
});

test('a revocation outlasts a birth date that is corrected there and back', async () => {
  const youth = await server.addYouth();
  for (const name of ['revocation', 'a birth date of 30', 'a birth date of 15'])
    await CHANGES[name].make(youth);
  await expect(signInAgain(server, youth.email)).rejects.toMatchObject({ code: 'account_blocked' });
  expect((await youth.guardian.call(guardianApi.child, { params: youth })).consent).toBe('revoked');
});
