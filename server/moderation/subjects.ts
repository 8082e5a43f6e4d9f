/** For each kind of thing that can be reported: what surrounds it, and how it is taken down. */
import type { ReportSubject } from '@core/api/reports';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import { removeMessage } from '../chat/oversight';
import type { Context } from '../context';
import { removeReview } from '../courts/oversight';
import { reviews } from '../courts/tables';
import type { MODERATION_NOTICES } from '../notices/kinds/moderation';
import type { PlainActionKind } from '../reports/actionKinds';
import {
  removeCourtContent,
  removeEventContent,
  removeGroupContent,
  removeMatchContent,
  removeProfileContent,
} from './removals';
import { aroundMatch, aroundMessage, aroundReview, type ContextReader } from './surroundings';

interface Subject {
  context?: ContextReader;
  remove: (ctx: Context, id: string, operator: Viewer) => Promise<unknown>;
  logged: PlainActionKind;
  /** The notice to its author, unless removing it tells them already. */
  toAuthor?: keyof typeof MODERATION_NOTICES;
}

export const SUBJECTS: Record<ReportSubject, Subject> = {
  player: {
    remove: removeProfileContent,
    logged: 'profileRemoved',
    toAuthor: 'profileRemoved',
  },
  message: {
    context: aroundMessage,
    remove: removeMessage,
    logged: 'messageRemoved',
    toAuthor: 'messageRemoved',
  },
  court: {
    remove: removeCourtContent,
    logged: 'courtRemoved',
  },
  review: {
    context: aroundReview,
    remove: (ctx, id, operator) => removeReview(ctx, operator, id),
    logged: 'reviewRemoved',
  },
  reply: {
    context: aroundReview,
    remove: ({ db }, id) => db.update(reviews).set({ reply: '' }).where(eq(reviews.id, id)),
    logged: 'replyRemoved',
    toAuthor: 'replyRemoved',
  },
  match: { context: aroundMatch, remove: removeMatchContent, logged: 'matchVoided' },
  tournament: {
    remove: removeEventContent,
    logged: 'eventRemoved',
    toAuthor: 'eventRemoved',
  },
  group: {
    remove: removeGroupContent,
    logged: 'groupRemoved',
    toAuthor: 'groupRemoved',
  },
};
