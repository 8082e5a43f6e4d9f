/** For each kind of thing that can be reported: what surrounds it, and how it is taken down. */
import type { ReportSubject } from '@core/api/reports';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import { removeMessage } from '../chat/oversight';
import { closeRoom } from '../chat/rooms';
import { clubGroups } from '../club/tables';
import type { Context } from '../context';
import { removeCourt, removeReview } from '../courts/oversight';
import { courts, reviews } from '../courts/tables';
import { voidMatch } from '../matches/answers';
import { replacePortrait } from '../players/portraits';
import { profiles } from '../players/tables';
import { removeTournament } from '../tournaments/lifecycle';
import { tournaments } from '../tournaments/tables';
import {
  aroundListing,
  aroundMatch,
  aroundMessage,
  aroundPlayer,
  aroundReview,
  type ContextReader,
} from './surroundings';

interface Subject {
  context: ContextReader;
  remove: (ctx: Context, id: string, operator: Viewer) => Promise<unknown>;
  logged: string;
  /** The notice to its author, unless removing it tells them already. */
  toAuthor?: string;
}

export const SUBJECTS: Record<ReportSubject, Subject> = {
  player: {
    context: aroundPlayer,
    async remove(ctx, id) {
      await replacePortrait(ctx, id, null);
      await ctx.db.update(profiles).set({ about: '' }).where(eq(profiles.userId, id));
    },
    logged: 'Removed a photo and profile text',
    toAuthor: 'We removed your photo and profile text, which broke our terms.',
  },
  message: {
    context: aroundMessage,
    remove: removeMessage,
    logged: 'Removed a message',
    toAuthor: 'We removed a message of yours that broke our terms.',
  },
  court: {
    context: aroundListing(courts),
    remove: (ctx, id, operator) => removeCourt(ctx, operator, id),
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
  match: { context: aroundMatch, remove: voidMatch, logged: 'Voided a match played' },
  tournament: {
    context: aroundListing(tournaments),
    remove: removeTournament,
    logged: 'Removed a tournament',
    toAuthor: 'We removed an event of yours that broke our terms.',
  },
  group: {
    context: aroundListing(clubGroups),
    remove: closeRoom,
    logged: 'Removed a group hosted',
    toAuthor: 'We removed a group of yours that broke our terms.',
  },
};
