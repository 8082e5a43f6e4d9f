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
    effect: 'The profile loses its photo and its “About” text.',
  },
  message: {
    name: 'Message',
    removal: 'Remove message',
    effect: 'Nobody in the chat can read it any more.',
  },
  court: {
    name: 'Court',
    removal: 'Remove court',
    effect: 'It leaves the list and the map, and its manager can’t publish it again.',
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
    effect: 'It stops counting, and every player loses the points it gave.',
  },
  tournament: {
    name: 'Tournament',
    removal: 'Remove tournament',
    effect: 'It is deleted with its draw, and its entrants are told. Matches played in it stay.',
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
