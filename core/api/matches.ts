import { z } from 'zod';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { courtRef, done, id, idParams, person, queryList, requiredLine, sport } from './fields';
import {
  disputeReason,
  matchDetail,
  matchForm,
  matchNote,
  matchReceipt,
  matchVersion,
} from './matchShapes';
import { reportForm } from './reports';

const ofMine = { access: 'active', params: idParams } as const;
/** An answer names the version that its sender saw. */
const seen = z.object({ version: matchVersion });

export const matchesApi = {
  log: endpoint({
    method: 'POST',
    path: '/api/matches',
    summary: 'Log a match; sending the same logId again changes nothing',
    access: 'player',
    topics: ['matches', 'invites', 'tournaments'],
    body: matchForm.extend({ logId: id }),
    reply: matchReceipt,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/matches/:id',
    summary: 'One of my matches, with its points explained',
    topics: ['matches'],
    ...ofMine,
    reply: matchDetail,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/api/matches/:id',
    summary: 'Correct a match that I logged, and send it again',
    topics: ['matches', 'invites', 'tournaments'],
    ...ofMine,
    body: matchForm.extend(seen.shape),
    reply: matchReceipt,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/api/matches/:id',
    summary: 'Take back a match that I logged and nobody has confirmed',
    topics: ['matches', 'invites', 'tournaments'],
    ...ofMine,
    reply: done,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/api/matches/:id/confirmation',
    summary: 'Agree to a result',
    topics: ['matches', 'invites', 'tournaments'],
    ...ofMine,
    body: seen,
    reply: done,
  }),
  dispute: endpoint({
    method: 'POST',
    path: '/api/matches/:id/dispute',
    summary: 'Send a result back to whoever entered it',
    topics: ['matches', 'invites', 'tournaments'],
    ...ofMine,
    body: seen.extend({ reason: disputeReason }),
    reply: done,
  }),
  setNote: endpoint({
    method: 'PUT',
    path: '/api/matches/:id/note',
    summary: 'Replace my private note on a match',
    topics: ['matches'],
    ...ofMine,
    body: z.object({ note: matchNote }),
    reply: done,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/matches/:id/reports',
    summary: 'Report a match',
    topics: ['moderation'],
    ...ofMine,
    body: reportForm,
    reply: done,
  }),
  usualPlayers: endpoint({
    method: 'GET',
    path: '/api/match-log/players',
    summary: 'Whom I played lately, then my connections',
    access: 'player',
    topics: ['matches', 'contacts'],
    reply: z.object({ items: z.array(person) }),
  }),
  playersOfOtherSports: endpoint({
    method: 'GET',
    path: '/api/match-log/other-players',
    summary: 'Players of my city by name, among those who list another sport than this one',
    access: 'player',
    topics: ['contacts'],
    query: z.object({ sport, name: requiredLine(60, tError('Enter a name.')) }),
    reply: z.object({ items: z.array(person) }),
  }),
  prefill: endpoint({
    method: 'GET',
    path: '/api/match-log/prefill',
    summary: 'Names for the players and court in a link to the log',
    access: 'player',
    topics: ['contacts', 'courts'],
    query: z.object({ playerIds: queryList(id).optional(), courtId: id.optional() }),
    reply: z.object({ people: z.array(person), court: courtRef.nullable() }),
  }),
  stakes: endpoint({
    method: 'GET',
    path: '/api/match-log/stakes',
    summary: 'What a ranked win over these players would earn me now',
    access: 'player',
    topics: ['matches'],
    query: z.object({ sport, partnerId: id.optional(), opponentIds: queryList(id) }),
    reply: z.object({ pointsForWin: z.int() }),
  }),
};
