/** Who hears of each change to a match, and by which kind of notice. */
import { confirmerIds, playerIdsOf, sideOf, type Actor, type Transition } from '@core/matches';
import { compact, without } from 'es-toolkit';
import type { Context } from '../context';
import type { KindAbout } from '../notices/kinds';
import { notify } from '../notices/notify';
import { quoteEvent, type Quotes } from '../notices/quotes';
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

type ResultKind = KindAbout<'match'>;

const NEWS: Record<Transition | 'add', Partial<Record<Audience, ResultKind>>> = {
  add: { confirmers: 'resultSent' },
  confirm: { players: 'resultConfirmed' },
  agree: { players: 'resultConfirmed' },
  dispute: { reporter: 'resultDisputed', organiser: 'eventResultDisputed' },
  flag: { players: 'resultFlagged', organiser: 'eventResultDisputed' },
  edit: { confirmers: 'resultSentAgain' },
  withdraw: { players: 'resultWithdrawn' },
  join: {},
  resend: { confirmers: 'resultSentAgain' },
  claim: { players: 'resultClaimed' },
  claimAsItStands: {},
  adopt: {},
  correct: { players: 'resultCorrected' },
  redate: { players: 'resultRedated' },
  uphold: { players: 'resultUpheld' },
  restore: { players: 'resultRestored' },
  reopen: { players: 'resultReopened' },
  release: { players: 'resultLeftEvent' },
  drop: { players: 'resultLostEvent' },
  undo: { players: 'resultUndone' },
  strikeOut: {
    players: 'resultStruckOut',
    organiser: 'eventResultStruckOut',
  },
  expire: {
    reporter: 'resultExpired',
    organiser: 'eventResultExpired',
  },
  leave: { players: 'resultLostPlayer' },
};

export async function quoteEventOf(
  ctx: Context,
  { event }: Pick<Match, 'event'>,
): Promise<Quotes['event']> {
  return event ? quoteEvent(ctx, event.link.split('/').at(-1)!) : undefined;
}

export async function tellOfChange(
  ctx: Context,
  name: Transition | 'add',
  { userId = '' }: Actor,
  before: Match | null,
  match: Match,
): Promise<void> {
  const isByPlayer = sideOf(match.lineUp, userId) !== undefined;
  const event = await quoteEventOf(ctx, { event: match.event ?? before?.event ?? null });
  for (const [audience, kind] of Object.entries(NEWS[name]) as [Audience, ResultKind][]) {
    await notify(ctx, without(AUDIENCES[audience](match), userId), {
      kind,
      match,
      event, // An organiser isn't told who complained, and a player who left isn't pointed out.
      actorId: isByPlayer && audience !== 'organiser' && name !== 'leave' ? userId : undefined,
      causedBy: userId || undefined,
      // Nobody loses a confirmed result without a word.
      crossesBlocks: before?.status === 'confirmed' && match.status !== 'confirmed',
      link: (audience === 'organiser' && match.event?.link) || matchLink(match.id),
    });
  }
}
