import { currentLocale, t, translatedTable } from '../language';
import { formatMoney, type Money } from '../money';
import { SPORT_NAMES, type Sport } from '../profile';

export const SURFACE_NAMES = translatedTable(() => ({
  clay: t('surface::Clay'),
  hard: t('surface::Hard'),
  grass: t('surface::Grass'),
  turf: t('surface::Artificial grass'),
  carpet: t('surface::Carpet'),
  sand: t('surface::Sand'),
}));
export type Surface = keyof typeof SURFACE_NAMES;
export const SURFACES = Object.keys(SURFACE_NAMES) as Surface[];

/**
 * A manager publishes or hides a court; only an operator removes one. A barred manager's is paused.
 * An unlisted one is only a name that a player gave to the place of a match.
 */
export const COURT_STATUSES = ['published', 'hidden', 'paused', 'removed', 'unlisted'] as const;
export type CourtStatus = (typeof COURT_STATUSES)[number];

/** Why someone can't change a court, or null when they can. */
export function whyUneditable(status: CourtStatus, isEditor: boolean): string | null {
  if (!isEditor) return t('Only its manager can change this court.');
  return status === 'removed' ? t('We took this court down, so it can’t be changed.') : null;
}

export const LONGEST_COURT_NAME = 80;
export const LONGEST_COURT_ADDRESS = 160;
export const MOST_COURT_PHOTOS = 8;

export const MOST_STARS = 5;
export const PLANNED_MATCH_DAYS = 30;
export const MOST_COURTS_MANAGED = 100;
export const LONGEST_OFFER_DAYS = 366;

interface Features {
  sports: Sport[];
  surfaces: Surface[];
  isCovered: boolean;
  isLit: boolean;
}

/** "Tennis", "Clay", "Floodlit". */
export function courtFeatures({ sports, surfaces, isCovered, isLit }: Features): string[] {
  return [
    ...sports.map((sport) => SPORT_NAMES[sport]),
    ...surfaces.map((surface) => SURFACE_NAMES[surface]),
    ...(isCovered ? [t('court::Covered')] : []),
    ...(isLit ? [t('court::Floodlit')] : []),
  ];
}

/** One decimal, with a half rounded up: 4.35 is written as 4.4. */
export function writeRating(average: number): string {
  return (Math.round(average * 10) / 10).toLocaleString(currentLocale(), {
    minimumFractionDigits: 1,
  });
}

export function writeHourlyPrice(price: Money): string {
  return price.amount > 0 ? t('{price} an hour', { price: formatMoney(price) }) : t('price::Free');
}
