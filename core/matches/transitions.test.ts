import { expect, test } from 'vitest';
import { MATCH_STATUSES, mayMake, stepsOpenTo, TRANSITIONS, type Actor, type MatchState } from '.';

const now = new Date('2027-03-08');
const LOGGED: MatchState = {
  status: 'pending',
  expiresAt: new Date('2027-03-10'),
  lineUp: { a: [{ userId: 'ana' }, { userId: 'rui' }], b: [{ userId: 'marta' }, { guest: 'Zé' }] },
  reporterId: 'ana',
  organiserId: null,
  confirmedById: null,
  disputeReason: null,
};
const ENTERED = { reporterId: 'olga', organiserId: 'olga' };
const ANSWERS = ['confirm', 'dispute'];

test.each([
  ['logged', {}, [['edit', 'withdraw'], [], ANSWERS]],
  ['past its time', { expiresAt: now }, [['edit', 'withdraw'], [], []]],
  ['confirmed', { status: 'confirmed', confirmedById: 'marta' }, [[], [], []]],
  ['entered by a player', { organiserId: 'olga' }, [[], [], ANSWERS]],
  ['entered by an organiser', ENTERED, [ANSWERS, ANSWERS, ANSWERS]],
  [
    'entered and confirmed',
    { ...ENTERED, status: 'confirmed', confirmedById: 'rui' },
    [[], [], ['flag']],
  ],
])('a match that is %s offers each player their own steps', (_, changes, steps) => {
  const match = { ...LOGGED, ...changes };
  expect(['ana', 'rui', 'marta'].map((id) => stepsOpenTo(id, now, match))).toEqual(steps);
  expect(stepsOpenTo('stranger', now, match)).toEqual([]);
});

test('nobody moves a match on from withdrawn or struck out, and no player from confirmed', () => {
  const actors: Actor[] = [
    ...['ana', 'marta'].map((userId) => ({ as: 'player', userId })),
    { as: 'event', userId: 'olga' },
    ...['operator', 'expiry', 'departure'].map((as) => ({ as })),
  ];
  const movers = MATCH_STATUSES.map((status) => [
    status,
    actors
      .filter((actor) =>
        Object.entries(TRANSITIONS).some(
          ([name, { to }]) => to && mayMake(name, actor, now, { ...LOGGED, status }),
        ),
      )
      .map(({ as }) => as),
  ]);
  expect(Object.fromEntries(movers)).toMatchObject({
    withdrawn: [],
    void: [],
    confirmed: ['event', 'operator'],
  });
});
