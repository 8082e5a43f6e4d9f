import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { t, tError } from '../language';
import { foldForSearch } from '../text';
import {
  LONGEST_MATCH_MINUTES,
  MOST_ORDER_COURTS,
  MOST_ORDER_DAYS,
  SHORTEST_MATCH_MINUTES,
} from '../tournament/order/limits';
import { endpoint } from './endpoint';
import { day, editVersion, id, idParams, requiredLine, seenVersion, timeOfDay } from './fields';
import { appText, ownText } from './texts';

const courtName = requiredLine(40, tError('Give each court a name.'));
const MOST_LEAGUES = 100;

const orderSettings = z.object({
  courts: z.array(courtName).min(1).max(MOST_ORDER_COURTS),
  /** On the city's clock. */
  days: z
    .array(z.object({ day, from: timeOfDay, to: timeOfDay }))
    .min(1)
    .max(MOST_ORDER_DAYS),
  matchMinutes: z.int().min(SHORTEST_MATCH_MINUTES).max(LONGEST_MATCH_MINUTES),
  restMinutes: z.int().min(0).max(LONGEST_MATCH_MINUTES),
  /** The leagues to plan too. The players of any other arrange their own matches. */
  leagueIds: z.array(id).max(MOST_LEAGUES).optional(),
});
export type OrderSettings = z.output<typeof orderSettings>;

export const orderForm = orderSettings
  .extend({
    /** Also plans the matches whose time has passed without a result, as after rain. */
    replansOverdue: z.boolean().optional(),
    version: seenVersion,
  })
  .superRefine(({ courts, days }, ctx) => {
    const refuse = (field: string, message: string): void =>
      ctx.addIssue({ code: 'custom', path: [field], message });
    if (uniq(courts.map(foldForSearch)).length < courts.length) {
      refuse('courts', t('Two courts have the same name.'));
    }
    if (uniq(days.map((hours) => hours.day)).length < days.length) {
      refuse('days', t('A day is listed twice.'));
    }
    if (days.some(({ from, to }) => to <= from))
      refuse('days', t('It can’t end before it starts.'));
  });
export type OrderForm = z.output<typeof orderForm>;

const change = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('move'),
    categoryId: id,
    no: z.int().min(0),
    court: courtName,
    day,
    time: timeOfDay,
    /** Without it, a move that would move other matches isn't saved. */
    movesOthers: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('late'), day, minutes: z.int().min(1).max(LONGEST_MATCH_MINUTES) }),
  z.object({ kind: z.literal('close'), day, court: courtName, isClosed: z.boolean() }),
  /** Places the matches that have no time or that clash, and moves as few others as it can. */
  z.object({ kind: z.literal('fit') }),
]);
export type OrderChange = z.output<typeof change>;

const orderOfPlay = z.object({
  version: editVersion,
  settings: orderSettings.extend({ courts: z.array(ownText) }).nullable(),
  closed: z.array(z.object({ day, court: ownText })),
  /** Each one's draw holds its bookings. */
  categoryIds: z.array(id),
  /** These three list fixtures as "category id/number". */
  pinned: z.array(appText),
  clashing: z.array(appText),
  unplaced: z.array(appText),
});
export type OrderOfPlay = z.infer<typeof orderOfPlay>;

const shortfall = z.object({
  minutesOver: z.int(),
  matchesOver: z.int(),
  /** Any one of these three would make it fit. */
  courts: z.int().nullable(),
  matchMinutes: z.int().nullable(),
  restMinutes: z.int().nullable(),
});

const ofEvent = {
  path: '/api/tournaments/:id/order-of-play',
  access: 'adult',
  params: idParams,
} as const;

export const orderOfPlayApi = {
  get: endpoint({
    ...ofEvent,
    method: 'GET',
    summary:
      'For the organiser, the settings of an order of play, and the matches that don’t fit it',
    topics: ['tournaments'],
    reply: orderOfPlay,
  }),
  plan: endpoint({
    ...ofEvent,
    method: 'PUT',
    summary: 'Book every match that hasn’t started; with a shortfall, nothing is saved',
    topics: ['tournaments', 'invites'],
    body: orderForm,
    reply: z.object({ shortfall: shortfall.nullable() }),
  }),
  change: endpoint({
    ...ofEvent,
    method: 'PATCH',
    summary: 'Move a match, run late or close a court, and plan the rest around it',
    topics: ['tournaments', 'invites'],
    body: z.object({ change, version: seenVersion }),
    reply: z.object({ isSaved: z.boolean(), moved: z.int() }),
  }),
};
