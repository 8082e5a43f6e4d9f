/** Notices about membership, members' events and groups. */
import { t } from '@core/language';
import type { Names } from '../names';

type Gift = { months: number };
/** An operator wrote its title, so it needs no quote. */
type ClubEvent = { title: string };

export const CLUB_NOTICES = {
  membershipGiven: (_: unknown, { months }: Gift): string =>
    t('You’ve been given {months, plural, one {# month} other {# months}} of the Club.', {
      months,
    }),
  membershipGivenForLater: (_: unknown, { months }: Gift): string =>
    t(
      'You’ve been given {months, plural, one {# month} other {# months}} of the Club. The gift starts when your paid plan ends.',
      { months },
    ),
  membershipTakenBack: (): string =>
    t('The Club membership that you were given has been taken back.'),
  membershipRanOut: (
    _: unknown,
    { days, hasPlaces }: { days: number; hasPlaces: boolean },
  ): string =>
    hasPlaces
      ? t(
          'Your Club membership has run out. Renew within {days} days to keep your benefits and your places at events.',
          { days },
        )
      : t('Your Club membership has run out. Renew within {days} days to keep your benefits.', {
          days,
        }),
  membershipEnded: (): string => t('Your Club membership has ended. Everything free stays free.'),
  clubEventMoved: (_: unknown, { title }: ClubEvent): string =>
    t('“{title}” has a new time or place.', { title }),
  clubEventCancelled: (_: unknown, { title }: ClubEvent): string =>
    t('“{title}” has been cancelled.', { title }),
  clubPlaceReleasedWithMembership: ({ when }: Names<'when'>, { title }: ClubEvent): string =>
    t(
      'Your place at “{title}” on {when} was released. Renew, and it’s yours again if there’s still room.',
      { title, when },
    ),
  clubPlaceReleasedWithAccount: ({ when }: Names<'when'>, { title }: ClubEvent): string =>
    t(
      'Your place at “{title}” on {when} was released. It comes back with your account if there’s still room.',
      { title, when },
    ),
  clubPlaceRestored: ({ when }: Names<'when'>, { title }: ClubEvent): string =>
    t('Your place at “{title}” on {when} is yours again.', { title, when }),
  clubPlaceLost: ({ when }: Names<'when'>, { title }: ClubEvent): string =>
    t('“{title}” on {when} has filled up, so we couldn’t give your place back.', { title, when }),
  removedFromGroup: ({ group }: Names<'group'>): string =>
    t('The host of {group} removed you from it.', { group }),
  readmittedToGroup: ({ group }: Names<'group'>): string =>
    t('You can join {group} again.', { group }),
  madeGroupHost: ({ group }: Names<'group'>): string => t('You now host {group}.', { group }),
};
