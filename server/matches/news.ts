/** Who hears of each change to a match, and in what words. */
import { confirmerIds, playerIdsOf, sideOf, type Actor, type Transition } from '@core/matches';
import { compact, without } from 'es-toolkit';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import type { Match } from './tables';

export const matchLink = (matchId: string): string => `/matches/${matchId}`;

const AUDIENCES = {
  players: ({ lineUp }) => playerIdsOf(lineUp),
  confirmers: confirmerIds,
  reporter: ({ lineUp, reporterId, organiserId }) =>
    sideOf(lineUp, reporterId) && reporterId !== organiserId ? [reporterId] : [],
  organiser: ({ organiserId }) => compact([organiserId]),
} satisfies Record<string, (match: Match) => string[]>;
type Audience = keyof typeof AUDIENCES;

const CONFIRMED = { players: '{name} confirmed your match.' };
const CALLED_WRONG = 'A player says that a result in your event is wrong.';

const NEWS: Record<Transition | 'add', Partial<Record<Audience, string>>> = {
  add: { confirmers: '{name} sent a result for you to confirm.' },
  confirm: CONFIRMED,
  agree: CONFIRMED,
  dispute: { reporter: '{name} disputed a result that you entered.', organiser: CALLED_WRONG },
  flag: { players: '{name} asked the organiser to check your result.', organiser: CALLED_WRONG },
  edit: { confirmers: '{name} sent a result again for you to confirm.' },
  withdraw: { players: '{name} withdrew a result.' },
  join: {},
  resend: { confirmers: '{name} sent a result again for you to confirm.' },
  adopt: {},
  correct: { players: '{name} entered your result again, and it needs a new confirmation.' },
  redate: { players: '{name} corrected the day of your match.' },
  uphold: { players: '{name} checked your result, and kept it.' },
  restore: { players: 'Your match is back to the result that you had confirmed.' },
  reopen: { players: 'Your match is back to the result that was first logged.' },
  release: { players: 'Your match is no longer part of its event. It stays in your history.' },
  drop: { players: 'A result of yours was withdrawn, since its event was removed.' },
  undo: { players: '{name} undid your result in an event, so it doesn’t count.' },
  strikeOut: {
    players: 'One of your matches was struck out, and no longer counts.',
    organiser: 'A result in your event was struck out, and earns no points.',
  },
  expire: {
    reporter: 'A match that you logged expired without a confirmation.',
    organiser: 'A result in your event expired without a confirmation.',
  },
  leave: { players: 'A result was withdrawn, since one of its players can no longer answer it.' },
};

export async function tellOfChange(
  ctx: Context,
  name: Transition | 'add',
  { userId = '' }: Actor,
  before: Match | null,
  match: Match,
): Promise<void> {
  const isByPlayer = sideOf(match.lineUp, userId) !== undefined;
  for (const [audience, wording] of Object.entries(NEWS[name]) as [Audience, string][]) {
    const namesActor = isByPlayer && wording.includes('{name}');
    await notify(ctx, without(AUDIENCES[audience](match), userId), {
      wording: namesActor ? wording : wording.replace('{name}', 'An organiser'),
      actorId: namesActor ? userId : undefined,
      causedBy: userId || undefined,
      // Nobody loses a confirmed result without a word.
      crossesBlocks: before?.status === 'confirmed' && match.status !== 'confirmed',
      link: (audience === 'organiser' && match.event?.link) || matchLink(match.id),
    });
  }
}
