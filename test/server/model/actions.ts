/** What people do at random. A new kind of action is one more entry here. */
import { Refusal } from '@core/api/errors';
import { matchesApi } from '@core/api/matches';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { drawsApi } from '@core/api/tournamentDraws';
import { sideOf, stepsOpenTo, type MatchStep, type Transition } from '@core/matches';
import { addHours } from 'date-fns/addHours';
import { agree, inHours } from '../../support/invites';
import { confirm, dispute, matchBody, matchOf, writeNote } from '../../support/matches';
import type { TestUser } from '../../support/server';
import { DRAW_ACTIONS } from './draws';
import { isTrue, playedIn, report } from './reports';
import { reversed, type Played, type Tables, type World } from './world';

export interface Action {
  weight: number;
  /** The transitions by which it may change a confirmed match. */
  onConfirmed?: Transition[];
  run: (world: World, tables: Tables) => Promise<unknown>;
}

const wait = ({ server: { clock } }: World, hours: number) =>
  clock.set(addHours(clock.now(), hours));

function play(world: World, pair: TestUser[], origin: Partial<Played> = {}) {
  const [winner, loser] = world.chance.shuffle(pair);
  world.played.push({
    winner,
    loser,
    firstSets: world.unusedSets.pop()!,
    day: world.today(),
    ...origin,
  });
}

/** People mostly deal with what they played lately. */
const lately = ({ chance }: World, played: Played[]) => chance.choice(played.slice(-3));

/** Any player with any of their matches, or one on which a step is open to them. */
function anyTurn({ chance, players, server }: World, { matches }: Tables, steps?: MatchStep[]) {
  const turns = matches.flatMap((match) =>
    players.filter(({ id }) => sideOf(match.lineUp, id)).map((player) => ({ match, player })),
  );
  const open = turns.filter(({ match, player }) =>
    stepsOpenTo(player.id, server.clock.now(), match).some((step) => steps?.includes(step)),
  );
  // A stale screen offers steps that are no longer open.
  return chance.choice(steps && chance.float() < 0.85 ? open : turns);
}

/** Answers the server's questions truthfully. */
async function answering(
  world: World,
  played: Played,
  request: (answers: object) => Promise<unknown>,
) {
  const { firstSets, fixtureNo } = played;
  const answers = { canAnswer: true };
  for (;;) {
    const reply = await world.send(() => request(answers));
    if (!(reply instanceof Refusal)) return reply;
    const truth = {
      isFixture: fixtureNo !== undefined,
      isSameMatch: [firstSets, reversed(firstSets)].some((sets) =>
        reply.reason.includes(`have ${sets}`),
      ),
    };
    if (!(reply.field in truth)) return reply;
    answers[reply.field] = truth[reply.field];
  }
}

const newNote = ({ chance }: World) => `note ${chance.int(1e8, 1e9 - 1)}`;

export const ACTIONS: Record<string, Action> = {
  ...DRAW_ACTIONS,

  playUnplanned: { weight: 1, run: async (world) => play(world, world.players) },

  playPlan: {
    weight: 1,
    async run(world) {
      const [host, guest] = world.chance.shuffle(world.players);
      const { id } = await agree(host, guest, { startsAt: inHours(1, world.server.clock.now()) });
      wait(world, 1);
      play(world, [host, guest], { inviteId: id });
      wait(world, 2);
    },
  },

  playFixture: {
    weight: 1,
    async run(world) {
      const { fixtures } = await world.league.view();
      const next = fixtures.find(
        ({ no }) => !world.played.some(({ fixtureNo }) => fixtureNo === no),
      );
      if (!next) return;
      const pair = world.players.filter(({ name }) => [next.a.name, next.b.name].includes(name));
      play(world, pair, { fixtureNo: next.no });
    },
  },

  log: {
    weight: 7,
    async run(world) {
      const played = lately(world, world.played)!;
      const [sender, opponent] = world.chance.shuffle([played.winner, played.loser]);
      const body = matchBody(opponent, {
        ...report(world, played, sender === played.winner),
        inviteId: world.chance.bool() ? played.inviteId : undefined,
        isFriendly: world.chance.float() < 0.1,
        note: newNote(world),
        isSameMatch: undefined,
        isFixture: undefined,
      });
      const reply = await answering(world, played, (answers) =>
        sender.call(matchesApi.log, { body: { ...body, ...answers } }),
      );
      if (!(reply instanceof Refusal)) world.notes.set(body.note, sender);
    },
  },

  answer: {
    weight: 7,
    async run(world, tables) {
      const turn = anyTurn(world, tables, ['confirm']);
      if (!turn) return;
      const { player, match } = turn;
      await world.send(() =>
        isTrue(match)
          ? confirm(player, match.id, match.version)
          : dispute(player, match.id, 'score', match.version),
      );
    },
  },

  object: {
    weight: 1,
    async run(world, tables) {
      const turn = anyTurn(world, tables, ['dispute', 'flag']);
      if (turn)
        await world.send(() => dispute(turn.player, turn.match.id, 'details', turn.match.version));
    },
  },

  edit: {
    weight: 3,
    async run(world, tables) {
      const turn = anyTurn(world, tables, ['edit']);
      if (!turn) return;
      const { player, match } = turn;
      const played = playedIn(world, match);
      const isWinner = player === played.winner;
      const body = matchBody(isWinner ? played.loser : played.winner, {
        ...report(world, played, isWinner),
        version: match.version,
        isSameMatch: undefined,
      });
      await answering(world, played, (answers) =>
        player.call(matchesApi.edit, { params: match, body: { ...body, ...answers } }),
      );
    },
  },

  withdraw: {
    weight: 1,
    async run(world, tables) {
      const turn = anyTurn(world, tables, ['withdraw']);
      if (!turn) return;
      const { player, match } = turn;
      const { note } = await matchOf(player, match.id);
      const reply = await world.send(() => player.call(matchesApi.withdraw, { params: match }));
      if (!(reply instanceof Refusal)) for (const own of note.split('\n')) world.notes.delete(own);
    },
  },

  writeNote: {
    weight: 2,
    async run(world, tables) {
      const turn = anyTurn(world, tables);
      if (!turn) return;
      const { player, match } = turn;
      const added = newNote(world);
      await writeNote(player, match.id, `${(await matchOf(player, match.id)).note}\n${added}`);
      world.notes.set(added, player);
    },
  },

  enterResult: {
    weight: 6,
    // A corrected score can show the result to be another match, which undoes this one.
    onConfirmed: ['correct', 'redate', 'restore', 'undo', 'reopen'],
    async run(world) {
      const played = lately(
        world,
        world.played.filter(({ fixtureNo }) => fixtureNo !== undefined),
      )!;
      const { a } = (await world.league.view()).fixtures[played.fixtureNo];
      const { score, playedOn } = report(world, played, a.name === played.winner.name);
      const { params, body } = await world.league.resultInput(played.fixtureNo, score);
      const sender = world.chance.float() < 0.8 ? world.organiser : played.loser;
      const day = world.chance.bool() ? { playedOn } : {};
      await answering(world, played, (answers) =>
        sender.call(drawsApi.setResult, { params, body: { ...body, ...day, ...answers } }),
      );
    },
  },

  undoResult: {
    weight: 2,
    onConfirmed: ['undo', 'restore', 'reopen'],
    async run({ chance, league, organiser, send }) {
      const entered = chance.choice((await league.view()).fixtures.filter(({ score }) => score));
      if (!entered) return;
      const input = await league.resultInput(entered.no, null);
      await send(() => organiser.call(drawsApi.setResult, input));
    },
  },

  strikeOut: {
    weight: 1,
    onConfirmed: ['strikeOut'],
    async run(world, tables) {
      const turn = anyTurn(world, tables);
      if (!turn) return;
      const params = { id: turn.player.id, subjectId: turn.match.id };
      await world.send(() =>
        world.operator.call(accountModerationApi.voidMatch, { params, body: { note: 'Made up' } }),
      );
    },
  },

  wait: {
    weight: 2,
    async run(world) {
      wait(world, world.chance.choice([20, 50, 7 * 24])!);
      if (world.chance.bool()) await world.server.sweep();
    },
  },
};
