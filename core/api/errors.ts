import { z } from 'zod';
import { t, translatedTable } from '../language';

export const STATUS_BY_CODE = {
  invalid: 400,
  signed_out: 401,
  members_only: 402,
  forbidden: 403,
  account_blocked: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]),
  reason: z.string(),
  field: z.string().optional(),
});

/** The one error shape: the server throws it, and the app shows its reason as it is. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly reason: string,
    readonly field?: string,
  ) {
    super(reason);
  }

  /** Whether the same request may succeed later, unchanged. */
  get isPassing(): boolean {
    return STATUS_BY_CODE[this.code] >= 500;
  }

  toJSON(): z.infer<typeof errorSchema> {
    return { code: this.code, reason: this.reason, field: this.field };
  }
}

const NOT_FOUND = translatedTable(() => ({
  account: t('We can’t find that account.'),
  calendar: t('We can’t find that calendar.'),
  card: t('We can’t find that card.'),
  chat: t('We can’t find that chat.'),
  child: t('We can’t find that child.'),
  court: t('We can’t find that court.'),
  entrant: t('We can’t find that entrant.'),
  entry: t('We can’t find that entry.'),
  event: t('We can’t find that event.'),
  'granted membership': t('We can’t find that granted membership.'),
  group: t('We can’t find that group.'),
  guest: t('We can’t find that guest.'),
  league: t('We can’t find that league.'),
  link: t('We can’t find that link.'),
  match: t('We can’t find that match.'),
  member: t('We can’t find that member.'),
  message: t('We can’t find that message.'),
  page: t('We can’t find that page.'),
  perk: t('We can’t find that perk.'),
  photo: t('We can’t find that photo.'),
  player: t('We can’t find that player.'),
  ranking: t('We can’t find that ranking.'),
  report: t('We can’t find that report.'),
  request: t('We can’t find that request.'),
  review: t('We can’t find that review.'),
  round: t('We can’t find that round.'),
  route: t('We can’t find that route.'),
  session: t('We can’t find that session.'),
  trip: t('We can’t find that trip.'),
}));

/** Also the answer for what exists but may not be seen. */
export function notFound(thing: keyof typeof NOT_FOUND): Refusal {
  return new Refusal('not_found', NOT_FOUND[thing]);
}

export function changedMeanwhile(): Refusal {
  return new Refusal(
    'conflict',
    t('This changed while you were editing. Check it, then save again.'),
    'version',
  );
}

/** What the app makes of a call that got no answer. */
export function unreachable(): Refusal {
  return new Refusal(
    'unavailable',
    t('We can’t reach Letcord. Check your connection and try again.'),
  );
}

/** Stands for a failure whose cause is for the log alone. */
export function serverError(): Refusal {
  return new Refusal('server_error', t('Something went wrong on our side. Try again.'));
}
