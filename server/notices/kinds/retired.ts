/** Kinds that only migrated notices have. Nothing can send them. */
import { t } from '@core/language';
import type { Names } from '../names';

export const RETIRED_NOTICES = {
  childAgreedToMeet: ({ name }: Names<'name'>): string =>
    t('{name} has agreed to meet someone for a match.', { name }),
  membershipGivenWithoutLength: (): string => t('You’ve been given a Club membership.'),
  photoAndTextRemoved: (): string =>
    t('We removed your photo and profile text, which broke our terms.'),
  /** A sentence that no release wrote, such as one inserted by hand. */
  verbatim: (_: unknown, { text }: { text: string }): string => text,
};
