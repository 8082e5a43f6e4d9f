import { z } from 'zod';
import { tError } from '../language';
import { LARGEST_LIST_FILE, MOST_ENTRANTS } from '../tournament';
import { endpoint } from './endpoint';
import { id, idParams } from './fields';
import { ownText } from './texts';
import { adultChange } from './tournaments';
import { entrantName, entryPlayer } from './tournamentShapes';

const entryParams = idParams.extend({ entryId: id });

const newEntrant = z.object({
  players: z.array(entryPlayer).min(1).max(2),
  seed: z.int().min(1).max(MOST_ENTRANTS).optional(),
});
export type NewEntrant = z.output<typeof newEntrant>;

const joinForm = z.object({
  /** In a youth event: the guardian's child, under the name that the organiser will see. */
  child: z.object({ id, name: entrantName }).optional(),
  partner: entryPlayer.optional(),
});
export type JoinForm = z.output<typeof joinForm>;

const listFile = z.object({
  text: ownText,
  /** A workbook's sheets that hold anything, with tabs between cells. `text` is the first. */
  sheets: z.array(z.object({ name: ownText, text: ownText })),
});
export type ListFile = z.infer<typeof listFile>;

export const entriesApi = {
  add: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/entries',
    summary: 'Add guests to my event, and invite account holders',
    topics: ['tournaments'],
    ...adultChange,
    body: z.object({
      entrants: z.array(newEntrant).min(1).max(MOST_ENTRANTS),
      /** If there are too few left. */
      addsPlaces: z.boolean().default(false),
    }),
  }),
  join: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/requests',
    summary: 'Ask for a place for me or my child',
    topics: ['tournaments', 'guardians'],
    ...adultChange,
    body: joinForm,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/entries/:entryId/acceptance',
    summary: 'Say yes to an entry, as its organiser or as an invited player',
    topics: ['tournaments'],
    ...adultChange,
    params: entryParams,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/entries/:entryId',
    summary: 'Decline, remove or leave an entry that isn’t in a draw',
    topics: ['tournaments'],
    ...adultChange,
    params: entryParams,
  }),
  renameGuest: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/entries/:entryId/guest',
    summary: 'Correct a guest’s name, in every category',
    topics: ['tournaments', 'matches'],
    ...adultChange,
    params: entryParams,
    body: z.object({
      seat: z.int().min(0).max(1),
      name: entrantName,
      /** Not the guest of the old name in other categories, who keeps it. */
      isSomeoneElse: z.boolean().optional(),
    }),
  }),
  setWithdrawn: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/entries/:entryId/withdrawal',
    summary: 'Withdraw an entrant from the draw, or put them back',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: entryParams,
    body: z.object({ isWithdrawn: z.boolean() }),
  }),
  setSeeds: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/seeds',
    summary: 'Seed these entries by hand, from seed 1; null leaves a seed to nobody',
    topics: ['tournaments'],
    ...adultChange,
    body: z.object({ entryIds: z.array(id.nullable()).max(MOST_ENTRANTS) }),
  }),
  readFile: endpoint({
    method: 'POST',
    path: '/api/entrant-files',
    summary: 'The text of a saved list: an .xlsx, or text in any encoding. Nothing is stored.',
    access: 'adult',
    topics: [],
    changesNothing: true,
    bodyLimit: 2 * LARGEST_LIST_FILE,
    body: z.object({
      base64: z
        .base64()
        .max(4 * Math.ceil(LARGEST_LIST_FILE / 3), tError('This file is too large.')),
    }),
    reply: listFile,
  }),
};
