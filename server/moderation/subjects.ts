/** For each kind of thing that can be reported: what surrounds it, and how it is taken down. */
import type { ReportSubject } from '@core/api/reports';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import { removeMessage } from '../chat/oversight';
import type { Context } from '../context';
import { removeReview } from '../courts/oversight';
import { reviews } from '../courts/tables';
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
  logged: string;
  /** The notice to its author, unless removing it tells them already. */
  toAuthor?: string;
}

export const SUBJECTS: Record<ReportSubject, Subject> = {
  player: {
    remove: removeProfileContent,
    logged: 'Removed a photo and profile text',
    toAuthor:
      'We removed your name, photo and profile text, which broke our terms. You can enter new ones in Edit profile.',
  },
  message: {
    context: aroundMessage,
    remove: removeMessage,
    logged: 'Removed a message',
    toAuthor: 'We removed a message of yours that broke our terms.',
  },
  court: {
    remove: removeCourtContent,
    logged: 'Removed a court listed',
  },
  review: {
    context: aroundReview,
    remove: (ctx, id, operator) => removeReview(ctx, operator, id),
    logged: 'Removed a review',
  },
  reply: {
    context: aroundReview,
    remove: ({ db }, id) => db.update(reviews).set({ reply: '' }).where(eq(reviews.id, id)),
    logged: 'Removed a reply',
    toAuthor: 'We removed your reply to a review, which broke our terms.',
  },
  match: { context: aroundMatch, remove: removeMatchContent, logged: 'Voided a match played' },
  tournament: {
    remove: removeEventContent,
    logged: 'Removed a tournament',
    toAuthor: 'We removed an event of yours that broke our terms.',
  },
  group: {
    remove: removeGroupContent,
    logged: 'Removed a group hosted',
    toAuthor: 'We removed a group of yours that broke our terms.',
  },
};
