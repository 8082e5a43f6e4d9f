/** Two fixtures that go through the transitions which chance reaches only now and then. */
import { matchesApi } from '@core/api/matches';
import { drawsApi } from '@core/api/tournamentDraws';
import type { Transition } from '@core/matches';
import { daysAfter } from '@core/time';
import { voidMatch } from '@server/matches/answers';
import type { Match } from '@server/matches/tables';
import { addDays } from 'date-fns/addDays';
import { confirm, dispute, matchBody } from '../../support/matches';
import { ACTIONS, type Action } from './actions';
import { reversed, type Played, type World } from './world';

type Deed = (world: World, played: Played, match: Match) => Promise<unknown>;

const told = ({ winner, loser, firstSets, day }: Played, isFromWinner = true, lastSet = '10-8') => {
  const score = `${firstSets} ${lastSet}`;
  return matchBody(isFromWinner ? loser : winner, {
    score: isFromWinner ? score : reversed(score),
    playedOn: day,
    isFixture: true,
  });
};

const log =
  (sender: 'winner' | 'loser'): Deed =>
  ({ notes }, played) => {
    const note = `${sender} of ${played.fixtureNo}`;
    notes.set(note, played[sender]);
    return played[sender].call(matchesApi.log, {
      body: { ...told(played, sender === 'winner'), note },
    });
  };

const enter =
  (lastSet: string, days = 0): Deed =>
  async ({ league, organiser }, played) => {
    const { a } = (await league.view()).fixtures[played.fixtureNo];
    const { score } = told(played, a.name === played.winner.name, lastSet);
    const { params, body } = await league.resultInput(played.fixtureNo, score);
    const playedOn = daysAfter(played.day, days);
    return organiser.call(drawsApi.setResult, { params, body: { ...body, playedOn } });
  };

const undo: Deed = ({ league }, { fixtureNo }) => league.enter(fixtureNo, null);
const object: Deed = (_, { loser }, { id, version }) => dispute(loser, id, 'score', version);
const accept: Deed = (_, { winner }, { id, version }) => confirm(winner, id, version);
const edit: Deed = (_, played, match) =>
  played.winner.call(matchesApi.edit, {
    params: match,
    body: { ...told(played), version: match.version },
  });
const expire: Deed = ({ server }) => {
  server.clock.set(addDays(server.clock.now(), 8));
  return server.sweep();
};

const step = (name: Transition | 'add', deed: Deed): [string, Action] => [
  name,
  {
    weight: 0,
    onConfirmed: name === 'add' ? [] : [name],
    run: (world, { matches }) => deed(world, world.played.at(-1)!, matches.at(-1)!),
  },
];

export const SCRIPT: [string, Action][] = [
  ['playFixture', ACTIONS.playFixture],
  step('add', log('winner')),
  step('dispute', object),
  step('edit', edit),
  step('expire', expire),
  step('resend', log('winner')),
  step('agree', log('loser')),
  step('correct', enter('10-6')),
  step('restore', undo),
  step('adopt', enter('10-8')),
  step('redate', enter('10-8', 1)),
  step('strikeOut', ({ server }, _, { id }) => server.act((ctx) => voidMatch(ctx, id))),

  ['playFixture', ACTIONS.playFixture],
  step('add', enter('10-8')),
  step('confirm', accept),
  step('flag', object),
  step('uphold', enter('10-8')),
  step('undo', undo),
  step('add', (_, played) => played.winner.call(matchesApi.log, { body: told(played) })),
  step('dispute', object),
  step('correct', enter('10-8')),
  step('confirm', accept),
  step('reopen', undo),
  step('withdraw', (_, { winner }, match) => winner.call(matchesApi.withdraw, { params: match })),
];
