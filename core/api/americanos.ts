/** Americanos and Mexicanos. A device makes every id, so that one can be started and played offline. */
import { z } from 'zod';
import { tError } from '../language';
import {
  MOST_COURTS,
  MOST_PLAYERS,
  MOST_ROUNDS,
  PLAYERS_ON_COURT,
  POINT_TOTALS,
  ROTATING_FORMATS,
} from '../tournament/americano/rules';
import { LONGEST_NAME } from '../tournament/rules';
import { endpoint } from './endpoint';
import {
  done,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  person,
  requiredLine,
  sport,
  text,
} from './fields';
import { appText, playerOrGuestName, type WrittenIn } from './texts';

const settings = z.object({
  sport,
  format: z.enum(ROTATING_FORMATS),
  pointTotal: z.literal(POINT_TOTALS),
  courts: z.int().min(1).max(MOST_COURTS),
  roundCount: z.int().min(1).max(MOST_ROUNDS),
});

const side = z.array(id).length(2);
const pairing = z.object({ a: side, b: side });
const pairings = z.array(pairing).min(1).max(MOST_COURTS);
const round = z
  .int()
  .min(0)
  .max(MOST_ROUNDS - 1);
/** Side a's points. */
const score = z
  .int()
  .min(0)
  .max(Math.max(...POINT_TOTALS))
  .nullable();

/** `userId` counts for the sender and for those who are In the game. Anyone else plays as a guest. */
const newPlayer = z.object({
  id,
  name: requiredLine(LONGEST_NAME, tError('Enter a name.')),
  userId: id.nullable(),
});
export type NewPlayer = z.infer<typeof newPlayer>;

const americanoForm = settings.extend({
  id,
  gameId: id.nullable(),
  players: z
    .array(newPlayer)
    .min(PLAYERS_ON_COURT, tError('A round needs four players.'))
    .max(MOST_PLAYERS, tError('At most {most} can play.', { most: MOST_PLAYERS }))
    .refine(
      (all) => new Set(all.map((one) => one.id)).size === all.length,
      tError('This player is on the list already.'),
    ),
  /** Planned by the server if it is left out. */
  firstRound: pairings.optional(),
  /** Set if it began without a connection. It is then stored whatever has become of its game. */
  startedOfflineAt: instant.optional(),
});
export type AmericanoForm = z.infer<typeof americanoForm>;

const change = z.discriminatedUnion('kind', [
  pairing.extend({ kind: z.literal('score'), round, score, seenScore: score }),
  z.object({ kind: z.enum(['round', 'redraw']), round, matches: pairings }),
  z.object({ kind: z.literal('join'), player: newPlayer }),
  z.object({ kind: z.literal('leave'), playerId: id, hasLeft: z.boolean() }),
  z.object({ kind: z.literal('courts'), courts: settings.shape.courts }),
  z.object({ kind: z.literal('finish'), isCutShort: z.boolean() }),
]);
export type ChangeForm = z.infer<typeof change>;

const personOrGuest = (writtenIn: WrittenIn, idKey?: string) =>
  person.extend({ name: playerOrGuestName(writtenIn, idKey), isGuest: z.boolean() });

const player = z.object({ id, hasLeft: z.boolean(), person: personOrGuest('americanoPlayer') });
export type AmericanoPlayer = z.infer<typeof player>;

export const americano = settings.extend({
  id,
  gameId: id.nullable(),
  startedAt: instant,
  players: z.array(player),
  rounds: z.array(
    z.object({ matches: z.array(pairing.extend({ score })), sittingOut: z.array(id) }),
  ),
  isCutShort: z.boolean(),
  isStarter: z.boolean(),
  mayChange: z.boolean(),
  mayDelete: z.boolean(),
  publicUrl: appText.nullable(),
});
export type Americano = z.infer<typeof americano>;

const summary = americano.pick({ id: true, sport: true, format: true, startedAt: true }).extend({
  playerCount: z.int(),
  isOver: z.boolean(),
  /** Null unless the reader has a match with a score in it. */
  mine: z.object({ place: z.int(), points: z.int() }).nullable(),
});
export type AmericanoSummary = z.infer<typeof summary>;

export const americanosApi = {
  start: endpoint({
    method: 'POST',
    path: '/api/americanos',
    summary: 'Start an Americano or a Mexicano, or get the one that its game is playing',
    access: 'player',
    topics: ['americanos'],
    body: americanoForm,
    reply: americano,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/americanos/:id',
    summary: 'An Americano’s players, rounds and scores',
    access: 'active',
    topics: ['americanos', 'invites'],
    params: idParams,
    reply: americano,
  }),
  change: endpoint({
    method: 'POST',
    path: '/api/americanos/:id/changes',
    summary: 'Enter a score, start a round, change who plays, or finish',
    access: 'active',
    topics: ['americanos'],
    params: idParams,
    body: z.object({ change }),
    reply: americano,
  }),
  setLink: endpoint({
    method: 'PUT',
    path: '/api/americanos/:id/link',
    summary: 'Turn the public link of an Americano that I started on or off',
    access: 'adult',
    topics: ['americanos'],
    params: idParams,
    body: z.object({ isOn: z.boolean() }),
    reply: done,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/americanos/:id',
    summary: 'Delete an Americano that I started, unless another account has a score in it',
    access: 'active',
    topics: ['americanos'],
    params: idParams,
    reply: done,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/api/me/americanos',
    summary: 'The Americanos that I started or played in, the latest first',
    access: 'active',
    topics: ['americanos'],
    query: pageQuery.extend({ sport: sport.optional() }),
    reply: pageOf(summary),
  }),
  ofGame: endpoint({
    method: 'GET',
    path: '/api/invites/:id/americanos',
    summary: 'A game’s Americanos, and who is In to play one',
    access: 'active',
    topics: ['americanos', 'invites'],
    params: idParams,
    reply: z.object({
      id,
      sport,
      players: z.array(
        z.object({ addedById: id.nullable(), person: personOrGuest('profile', 'addedById') }),
      ),
      items: z.array(summary),
    }),
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/a/:slug',
    summary: 'The page behind an Americano’s public link',
    access: 'public',
    topics: ['americanos'],
    params: z.object({ slug: text(100) }),
    /** `refresh=off` keeps the page from reloading. */
    query: z.object({ refresh: text(10).optional() }),
    produces: 'text/html',
  }),
};
