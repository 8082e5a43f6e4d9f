import { t, translatedTable } from '../language';

export const SPORTS = ['tennis', 'padel', 'beach-tennis'] as const;
export type Sport = (typeof SPORTS)[number];
export const SPORT_NAMES: Record<Sport, string> = translatedTable(() => ({
  tennis: t('Tennis'),
  padel: t('Padel'),
  'beach-tennis': t('Beach tennis'),
}));

export const DISCIPLINES = ['singles', 'doubles'] as const;
export type Discipline = (typeof DISCIPLINES)[number];
export const DISCIPLINE_NAMES: Record<Discipline, string> = translatedTable(() => ({
  singles: t('Singles'),
  doubles: t('Doubles'),
}));
export const PLAYERS_PER_SIDE: Record<Discipline, number> = { singles: 1, doubles: 2 };

export function usualDiscipline(sport: Sport): Discipline {
  return sport === 'tennis' ? 'singles' : 'doubles';
}

export const STYLES = ['baseline', 'all-court', 'net'] as const;
export type Style = (typeof STYLES)[number];
export const STYLE_NAMES: Record<Style, string> = translatedTable(() => ({
  baseline: t('style::Baseline'),
  'all-court': t('style::All-court'),
  net: t('style::Net'),
}));

export const PACES = ['slow', 'medium', 'fast'] as const;
export type Pace = (typeof PACES)[number];
export const PACE_NAMES: Record<Pace, string> = translatedTable(() => ({
  slow: t('pace::Slow'),
  medium: t('pace::Medium'),
  fast: t('pace::Fast'),
}));

export const GOALS = ['casual', 'training', 'competition'] as const;
export type Goal = (typeof GOALS)[number];
export const GOAL_NAMES: Record<Goal, string> = translatedTable(() => ({
  casual: t('goal::Casual play'),
  training: t('goal::Training'),
  competition: t('goal::Competition'),
}));

export const GENDERS = ['woman', 'man', 'non-binary'] as const;
export type Gender = (typeof GENDERS)[number];
export const GENDER_NAMES: Record<Gender, string> = translatedTable(() => ({
  woman: t('gender::Woman'),
  man: t('gender::Man'),
  'non-binary': t('gender::Non-binary'),
}));
