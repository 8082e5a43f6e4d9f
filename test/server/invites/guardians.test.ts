/** What a guardian learns of their child's plans, and can do about them. */
import { childActivityApi } from '@core/api/childActivity';
import { expect, test } from 'vitest';
import { connect, unseenNotices } from '../../support/contacts';
import {
  agree,
  answer,
  invite,
  join,
  postOpen,
  propose,
  scheduleOf,
  seenBy,
} from '../../support/invites';
import { serverAt } from '../club/stoppedClock';
import { addCourt } from '../courts/anyCourt';

const server = await serverAt('2031-03-04T09:00:00Z');
const children = () =>
  Promise.all(['Tiago Matos', 'Lara Pinto'].map((name) => server.addYouth({ name })));
const mailTo = async ({ guardian }) => (await server.takeMail(guardian.email)).subject;

test('both guardians are mailed at once who, when and where, and again after a move', async () => {
  const [tiago, lara] = await children();
  const court = await addCourt(await server.addUser(), { name: 'Jamor Courts' });
  const match = await invite(tiago, lara, { startsAt: '2031-03-08T17:00:00Z', courtId: court.id });
  expect(await unseenNotices(tiago.guardian)).toEqual([]);
  await answer(lara, match, 'accepted');
  expect([await mailTo(tiago), await mailTo(lara)]).toEqual([
    'Tiago Matos has agreed a match with Lara on Saturday 8 March at 17:00, at Jamor Courts.',
    'Lara Pinto has agreed a match with Tiago on Saturday 8 March at 17:00, at Jamor Courts.',
  ]);

  await propose(lara, match, { startsAt: '2031-03-08T21:30:00Z', courtId: null });
  await answer(tiago, await seenBy(tiago, match), 'accepted');
  expect(await mailTo(tiago)).toBe(
    'Tiago Matos has agreed a match with Lara on Saturday 8 March at 21:30. No place is set. That is late in the evening.',
  );
});

test('a guardian calls one match off, and the child’s other plans stay', async () => {
  const [tiago, lara] = await children();
  const late = await agree(lara, tiago, { startsAt: '2031-03-08T21:30:00Z' });
  const other = await agree(lara, tiago, { startsAt: '2031-03-09T10:00:00Z' });
  const callOff = ({ guardian }) =>
    guardian.call(childActivityApi.callOff, { params: { id: tiago.id, inviteId: late.id } });
  await expect(callOff(lara)).rejects.toMatchObject({ code: 'not_found' });
  await callOff(tiago);
  await callOff(tiago);

  expect([await scheduleOf(tiago), await scheduleOf(lara)]).toEqual([[other.id], [other.id]]);
  expect((await unseenNotices(tiago)).filter((text) => text.includes('called off'))).toEqual([
    'Your guardian called off your match on ….',
  ]);
  expect(await unseenNotices(lara)).toContain('Tiago Matos cancelled the match on ….');
});

test('calling off an open match twice takes the child out once', async () => {
  const [tiago, lara] = await children();
  await connect(tiago, lara);
  const match = await postOpen(lara, { startsAt: '2031-03-08T17:00:00Z' });
  await join(tiago, match);
  const params = { id: tiago.id, inviteId: match.id };
  await tiago.guardian.call(childActivityApi.callOff, { params });
  await tiago.guardian.call(childActivityApi.callOff, { params });
  expect(await seenBy(lara, match)).toMatchObject({ opening: { placesLeft: 1 } });
  expect((await unseenNotices(tiago)).filter((text) => text.includes('called off'))).toHaveLength(
    1,
  );
});
