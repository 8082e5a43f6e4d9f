import type { AgeRange } from '@core/age/storeRange';
import type { ReportSubject } from '@core/api/reports';

interface SubjectWording {
  name: string;
  removal: string;
  effect: string;
}

export const SUBJECT_WORDING: Record<ReportSubject, SubjectWording> = {
  player: {
    name: 'Profile',
    removal: 'Remove photo and text',
    effect:
      'The player loses their name, photo and “About” text, and the notes on their invites and trips.',
  },
  message: {
    name: 'Message',
    removal: 'Remove message',
    effect: 'Nobody in the chat can read it any more. A match that it proposed is called off.',
  },
  court: {
    name: 'Court',
    removal: 'Remove court',
    effect: 'Its name, text and photos are deleted, and its manager can’t publish it again.',
  },
  review: {
    name: 'Review',
    removal: 'Remove review',
    effect: 'Its words go, and its stars stop counting.',
  },
  reply: {
    name: 'Manager’s reply',
    removal: 'Remove reply',
    effect: 'The review stays, without the reply.',
  },
  match: {
    name: 'Match',
    removal: 'Void match',
    effect:
      'It stops counting, every player loses the points it gave, and its guests lose their names.',
  },
  tournament: {
    name: 'Tournament',
    removal: 'Remove tournament',
    effect:
      'It is deleted with its draw, and its entrants are told. Its matches stay, without its name or its guests’.',
  },
  group: {
    name: 'Club group',
    removal: 'Remove group',
    effect: 'The group and its messages are deleted.',
  },
};

/** "13 to 17", "18 or over", "12 or under". */
export function formatAgeRange({ lowerBound, upperBound }: AgeRange): string {
  if (upperBound === null) return `${lowerBound} or over`;
  if (lowerBound === upperBound) return String(upperBound);
  return lowerBound ? `${lowerBound} to ${upperBound}` : `${upperBound} or under`;
}
