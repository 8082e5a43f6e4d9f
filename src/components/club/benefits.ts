/** What the Club gives, as the paywall lists it and the Club's home opens it. */
import {
  EARLY_ACCESS_HOURS,
  LEAGUE_FEE_DISCOUNT_PERCENT,
  PARTNER_DISCOUNT_PERCENT,
} from '@core/club';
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

export const MEMBER_AREAS: (Benefit & { path: string })[] = [
  {
    icon: sale,
    title: 'Perks',
    detail: `${PARTNER_DISCOUNT_PERCENT}% off with partners, and brand offers`,
    path: '/club/perks',
  },
  {
    icon: stairsUp,
    title: 'Career',
    detail: 'Your rival, your story and your next step',
    path: '/club/career',
  },
  {
    icon: calendarStar,
    title: 'Events',
    detail: 'Clinics and socials for members only',
    path: '/club/events',
  },
  {
    icon: airplane,
    title: 'Travel',
    detail: 'Play with members in any city you visit',
    path: '/club/travel',
  },
  {
    icon: bullhorn,
    title: 'City channel',
    detail: 'Talk with every member in town',
    path: '/club/channel',
  },
  {
    icon: accountGroup,
    title: 'Groups',
    detail: 'Find your regulars, or gather your own',
    path: '/club/groups',
  },
  {
    icon: pulse,
    title: 'City pulse',
    detail: 'When and where your city plays',
    path: '/club/pulse',
  },
  {
    icon: heartPulse,
    title: 'Health',
    detail: 'Steps, sleep and workouts by match',
    path: '/club/health',
  },
];

/** These need no opening: they are simply on. */
export const STANDING_BENEFITS: Benefit[] = [
  { icon: starFourPoints, title: 'First in player search', detail: 'Highlighted as a Club member' },
  {
    icon: clockFast,
    title: 'Early access',
    detail: `See selected tournaments ${EARLY_ACCESS_HOURS} hours sooner`,
  },
  {
    icon: tournament,
    title: `${LEAGUE_FEE_DISCOUNT_PERCENT}% off any league fee`,
    detail: 'When you organise a league',
  },
];

export const CARD_BENEFIT: Benefit = {
  icon: qrcode,
  title: 'Membership card',
  detail: 'On your phone, even without a signal',
};
