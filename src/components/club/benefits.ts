/** What the Club gives, as the paywall lists it and the Club's home opens it. */
import {
  EARLY_ACCESS_HOURS,
  LEAGUE_FEE_DISCOUNT_PERCENT,
  PARTNER_DISCOUNT_PERCENT,
} from '@core/club';
import { t } from '@core/language';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import airplane from '@iconify-icons/mdi/airplane';
import bullhorn from '@iconify-icons/mdi/bullhorn-outline';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import clockFast from '@iconify-icons/mdi/clock-fast';
import heartPulse from '@iconify-icons/mdi/heart-pulse';
import pulse from '@iconify-icons/mdi/pulse';
import qrcode from '@iconify-icons/mdi/qrcode';
import sale from '@iconify-icons/mdi/sale';
import stairsUp from '@iconify-icons/mdi/stairs-up';
import starFourPoints from '@iconify-icons/mdi/star-four-points';
import tournament from '@iconify-icons/mdi/tournament';
import type { Icon } from '../common';

export interface Benefit {
  icon: Icon;
  title: string;
  detail: string;
}

export const memberAreas = (): (Benefit & { path: string })[] => [
  {
    icon: sale,
    title: t('Perks'),
    detail: t('{percent}% off with partners, and brand offers', {
      percent: PARTNER_DISCOUNT_PERCENT,
    }),
    path: '/club/perks',
  },
  {
    icon: stairsUp,
    title: t('Career'),
    detail: t('Your rival, your story and your next step'),
    path: '/club/career',
  },
  {
    icon: calendarStar,
    title: t('Events'),
    detail: t('Clinics and socials for members only'),
    path: '/club/events',
  },
  {
    icon: airplane,
    title: t('Travel'),
    detail: t('Play with members in any city you visit'),
    path: '/club/travel',
  },
  {
    icon: bullhorn,
    title: t('City channel'),
    detail: t('Talk with every member in town'),
    path: '/club/channel',
  },
  {
    icon: accountGroup,
    title: t('Groups'),
    detail: t('Find your regulars, or gather your own'),
    path: '/club/groups',
  },
  {
    icon: pulse,
    title: t('City pulse'),
    detail: t('When and where your city plays'),
    path: '/club/pulse',
  },
  {
    icon: heartPulse,
    title: t('Health'),
    detail: t('Steps, sleep and workouts by match'),
    path: '/club/health',
  },
];

/** These have no screen of their own. */
export const alwaysOnBenefits = (): Benefit[] => [
  {
    icon: starFourPoints,
    title: t('First in player search'),
    detail: t('Highlighted as a Club member'),
  },
  {
    icon: clockFast,
    title: t('Early access'),
    detail: t('See selected tournaments {hours} hours sooner', { hours: EARLY_ACCESS_HOURS }),
  },
  {
    icon: tournament,
    title: t('{percent}% off any league fee', { percent: LEAGUE_FEE_DISCOUNT_PERCENT }),
    detail: t('When you organise a league'),
  },
];

export const cardBenefit = (): Benefit => ({
  icon: qrcode,
  title: t('Membership card'),
  detail: t('On your phone, even without a signal'),
});
