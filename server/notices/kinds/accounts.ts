/** Notices about a youth's account, for them and their guardian. */
import { ADULT_AGE, BAND_NAMES } from '@core/age';
import type { BandChange } from '@core/age/birthdays';
import { t } from '@core/language';
import { writeDayAndMonth } from '../../http/pageDates';
import type { Names } from '../names';

export const ACCOUNT_NOTICES = {
  childSuspended: ({ name }: Names<'name'>): string =>
    t('We suspended {name}’s account.', { name }),
  childRestored: ({ name }: Names<'name'>): string =>
    t('We lifted the suspension of {name}’s account.', { name }),
  childOnHold: ({ name }: Names<'name'>): string =>
    t(
      '{name}’s account is on hold: their phone’s store account gives another age. They can appeal in the app.',
      { name },
    ),
  childCameOfAge: ({ name }: Names<'name'>): string =>
    t('{name} is an adult now, and your access to their account has ended.', { name }),
  childDeleted: (): string => t('The account of a child of yours was deleted.'),
  childHasNewChat: ({ name }: Names<'name'>): string => t('{name} has a new chat.', { name }),
  childAsksForCourt: ({ name, court }: Names<'name' | 'court'>): string =>
    t('{name} asks you to contact {court}.', { name, court }),
  childAsksForEvent: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} asks you to enter them in {event}.', { name, event }),
  bandChangeComing(_: unknown, { band, day }: BandChange): string {
    const date = writeDayAndMonth(day);
    return band === 'adult'
      ? t(
          'On {date} you turn {age} and join the adults. Your youth chats and invites close, and your points start at 0.',
          { date, age: ADULT_AGE },
        )
      : t('On {date} you move up to {band}. Your points come with you.', {
          date,
          band: BAND_NAMES[band],
        });
  },
  childBandChangeComing({ name }: Names<'name'>, { band, day }: BandChange): string {
    const date = writeDayAndMonth(day);
    return band === 'adult'
      ? t('On {date} {name} turns {age}. Their account becomes an adult’s, and your access ends.', {
          date,
          name,
          age: ADULT_AGE,
        })
      : t('On {date} {name} moves up to {band}.', { date, name, band: BAND_NAMES[band] });
  },
  bandChanged: (_: unknown, { band }: Pick<BandChange, 'band'>): string =>
    band === 'adult'
      ? t('Happy birthday! You now play with the adults.')
      : t('Happy birthday! You now play in {band}.', { band: BAND_NAMES[band] }),
};
