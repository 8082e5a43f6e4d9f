/** Another time or court for a match that is agreed. */
import { expect, test } from 'vitest';
import fc from 'fast-check';
import { scheduleApi } from '@core/api/schedule';
import { unseenNotices } from '../../support/contacts';
import {
  agree,
  anaAndMarta,
  answer,
  invite,
  propose,
  seenBy,
  withdraw,
} from '../../support/invites';
import { serverAt } from '../club/stoppedClock';
import { addCourt } from '../courts/anyCourt';

const server = await serverAt('2031-03-04T09:00:00Z');
const TONIGHT = '2031-03-04T18:00:00.000Z';
const FRIDAY = '2031-03-07T18:00:00.000Z';
const SUNDAY = '2031-03-09T10:00:00.000Z';
const reply = async (player, match, yesOrNo) =>
  answer(player, await seenBy(player, match), yesOrNo);

async function agreedDoubles() {
  const [ana, marta] = await anaAndMarta(server);
  const [rui, ines] = await Promise.all(['Rui', 'Inês'].map((name) => server.addUser({ name })));
  const match = await agree(ana, marta, {
    startsAt: FRIDAY,
    discipline: 'doubles',
    opponentIds: [marta.id, rui.id],
    partnerId: ines.id,
  });
  for (const player of [rui, ines]) await answer(player, match, 'accepted');
  return { match, players: [ana, marta, rui, ines] };
}

test('a doubles host who declines a new time keeps her place, and the agreed time stands', async () => {
  const {
    match,
    players: [ana, marta, rui],
  } = await agreedDoubles();
  await propose(marta, match, { startsAt: SUNDAY });
  await reply(rui, match, 'accepted');
  expect(await seenBy(ana, match)).toMatchObject({
    status: 'accepted',
    startsAt: FRIDAY,
    proposal: { startsAt: SUNDAY },
  });

  await reply(ana, match, 'declined');
  for (const player of [ana, marta, rui])
    expect(await seenBy(player, match)).toMatchObject({
      status: 'accepted',
      startsAt: FRIDAY,
      proposal: null,
    });
  expect(await unseenNotices(marta)).toContain('Ana Silva wants to keep the match as planned: ….');
});

test('she also keeps it when the new time comes before anyone’s yes', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const rui = await server.addUser();
  const doubles = { startsAt: FRIDAY, discipline: 'doubles', partnerId: rui.id };
  const match = await invite(ana, marta, doubles);
  await propose(marta, match, { startsAt: SUNDAY });
  await reply(ana, match, 'declined');
  await reply(rui, match, 'accepted');
  expect(await seenBy(ana, match)).toMatchObject({ status: 'accepted', startsAt: FRIDAY });
});

test('it moves once all have accepted', async () => {
  const {
    match,
    players: [ana, ...guests],
  } = await agreedDoubles();
  await propose(ana, match, { startsAt: SUNDAY });
  for (const guest of guests) {
    expect((await seenBy(ana, match)).startsAt).toBe(FRIDAY);
    await reply(guest, match, 'accepted');
  }
  expect((await guests[0].call(scheduleApi.list)).items).toMatchObject([
    { startsAt: SUNDAY, proposal: null },
  ]);
  expect(await unseenNotices(ana)).toContain('Your match has moved to ….');
});

test('whatever its players do, each one’s schedule holds only a time that they said yes to', async () => {
  const step = fc.tuple(
    fc.nat(3),
    fc.constantFrom(
      'propose',
      'propose',
      'accepted',
      'accepted',
      'accepted',
      'accepted',
      'declined',
      'leave',
    ),
  );
  const check = fc.asyncProperty(
    fc.array(step, { minLength: 12, maxLength: 12 }),
    async (steps) => {
      const { match, players } = await agreedDoubles();
      const saidYes = players.map(() => [FRIDAY]);
      for (const [index, [who, action]] of steps.entries()) {
        const player = players[who];
        const [seen] = (await player.call(scheduleApi.list)).items;
        if (seen && action === 'propose') {
          const startsAt = `2031-03-${10 + index}T18:00:00.000Z`;
          await propose(player, match, { startsAt });
          saidYes[who].push(startsAt);
        } else if (seen && action === 'leave') {
          if (who > 0) await withdraw(player, match);
        } else if (seen?.proposal) {
          await answer(player, seen, action);
          if (action === 'accepted') saidYes[who].push(seen.proposal.startsAt);
        }
        for (const [position, each] of players.entries()) {
          for (const { startsAt } of (await each.call(scheduleApi.list)).items)
            expect(saidYes[position]).toContain(startsAt);
        }
      }
    },
  );
  await fc.assert(check, { seed: 7, numRuns: 5 });
});

test('a form opened before the other player’s change of court can’t undo it', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const court = await addCourt(marta);
  const match = await agree(ana, marta, { startsAt: FRIDAY });
  await propose(marta, match, { startsAt: FRIDAY, courtId: court.id, version: match.version });
  await expect(
    propose(ana, match, { startsAt: SUNDAY, courtId: null, version: match.version }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('a change is mailed at once only when the match is within 24 hours', async () => {
  const [ana, marta] = await anaAndMarta(server);
  await withdraw(ana, await agree(ana, marta, { startsAt: '2031-03-05T09:01:00Z' }));
  const match = await agree(ana, marta, { startsAt: TONIGHT });
  await propose(ana, match, { startsAt: SUNDAY });
  expect((await server.takeMail(marta.email)).subject).toBe(
    'Ana Silva proposed another time: Sunday 9 March at 10:00.',
  );
  await withdraw(ana, match);
  expect((await server.takeMail(marta.email)).subject).toBe(
    'Ana Silva cancelled the match on Tuesday 4 March at 18:00.',
  );
});
