import { z } from 'zod';
import { tError } from '../../language';
import { money } from '../../money';
import { endpoint } from '../endpoint';
import {
  day,
  done,
  editVersion,
  id,
  idParams,
  pageOf,
  pageQuery,
  requiredLine,
  seenVersion,
  text,
  webAddress,
} from '../fields';
import { appText } from '../texts';
import { tournamentSummary } from '../tournamentShapes';

export const perkForm = z.object({
  brand: requiredLine(60, tError('Name the brand.')),
  offer: requiredLine(100, tError('Say what members get.')),
  details: text(600),
  code: text(40),
  website: webAddress,
  /** Empty when the offer has no end. */
  lastDay: z.union([day, z.literal('')], tError('Choose a date.')),
  version: seenVersion,
});
export type PerkForm = z.output<typeof perkForm>;

const perk = z.object({
  id,
  brand: appText,
  offer: appText,
  details: appText,
  code: appText,
  website: appText,
  lastDay: day.nullable(),
});
export type Perk = z.infer<typeof perk>;

const editablePerk = perk.extend({ version: editVersion });
export type EditablePerk = z.infer<typeof editablePerk>;

export const perksApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/club/perks',
    summary: 'Brand perks that are on offer today, newest first',
    access: 'member',
    topics: ['club'],
    query: pageQuery,
    reply: pageOf(perk),
  }),
  tournaments: endpoint({
    method: 'GET',
    path: '/api/club/perks/tournaments',
    summary: 'My city’s open partner tournaments, and the full price of organising a league',
    access: 'member',
    topics: ['club', 'tournaments'],
    reply: z.object({ items: z.array(tournamentSummary), leagueFee: money.nullable() }),
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/api/operator/club/perks',
    summary: 'Every brand perk, ended or not',
    access: 'operator',
    topics: ['club'],
    query: pageQuery,
    reply: pageOf(perk),
  }),
  inspect: endpoint({
    method: 'GET',
    path: '/api/operator/club/perks/:id',
    summary: 'One brand perk',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    reply: editablePerk,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/api/operator/club/perks',
    summary: 'Publish a brand perk',
    access: 'operator',
    topics: ['club'],
    body: perkForm,
    reply: perk,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/api/operator/club/perks/:id',
    summary: 'Change a brand perk',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    body: perkForm,
    reply: perk,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/operator/club/perks/:id',
    summary: 'Remove a brand perk',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    reply: done,
  }),
};
