import type { AgeRange } from '@core/age/storeRange';
import type { ReportSubject } from '@core/api/reports';
import { t, translatedTable } from '@core/language';

interface SubjectWording {
  name: string;
  removal: string;
  effect: string;
}

export const SUBJECT_WORDING = translatedTable<Record<ReportSubject, SubjectWording>>(() => ({
  player: {
    name: t('Profile'),
    removal: t('Remove photo and text'),
    effect: t(
      'The player loses their name, photo and “About” text, and the notes on their invites and trips.',
    ),
  },
  message: {
    name: t('noun::Message'),
    removal: t('Remove message'),
    effect: t('Nobody in the chat can read it any more. A match that it proposed is called off.'),
  },
  court: {
    name: t('Court'),
    removal: t('Remove court'),
    effect: t('Its name, text and photos are deleted, and its manager can’t publish it again.'),
  },
  review: {
    name: t('noun::Review'),
    removal: t('Remove review'),
    effect: t('Its words go, and its stars stop counting.'),
  },
  reply: {
    name: t('Manager’s reply'),
    removal: t('Remove reply'),
    effect: t('The review stays, without the reply.'),
  },
  match: {
    name: t('noun::Match'),
    removal: t('Void match'),
    effect: t(
      'It stops counting, every player loses the points it gave, and its guests lose their names.',
    ),
  },
  tournament: {
    name: t('Tournament'),
    removal: t('Remove tournament'),
    effect: t(
      'It is deleted with its draw, and its entrants are told. Its matches stay, without its name or its guests’.',
    ),
  },
  group: {
    name: t('Club group'),
    removal: t('Remove group'),
    effect: t('The group and its messages are deleted.'),
  },
}));

export function describeStoreAge({ lowerBound, upperBound }: AgeRange): string {
  if (upperBound === null)
    return t('The app store gave the age as {age} or over.', { age: lowerBound ?? 0 });
  if (lowerBound === upperBound)
    return t('The app store gave the age as {age}.', { age: upperBound });
  return lowerBound
    ? t('The app store gave the age as {lowerBound} to {upperBound}.', { lowerBound, upperBound })
    : t('The app store gave the age as {age} or under.', { age: upperBound });
}
