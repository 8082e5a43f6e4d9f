export const SPORTS = ['tennis', 'padel', 'beach-tennis'] as const;
export type Sport = (typeof SPORTS)[number];
export const SPORT_NAMES: Record<Sport, string> = {
  tennis: 'Tennis',
  padel: 'Padel',
  'beach-tennis': 'Beach tennis',
};

export const DISCIPLINES = ['singles', 'doubles'] as const;
export type Discipline = (typeof DISCIPLINES)[number];
export const DISCIPLINE_NAMES: Record<Discipline, string> = {
  singles: 'Singles',
  doubles: 'Doubles',
};
export const PLAYERS_PER_SIDE: Record<Discipline, number> = { singles: 1, doubles: 2 };

export function usualDiscipline(sport: Sport): Discipline {
  return sport === 'tennis' ? 'singles' : 'doubles';
}

export const STYLES = ['baseline', 'all-court', 'net'] as const;
export type Style = (typeof STYLES)[number];
export const STYLE_NAMES: Record<Style, string> = {
  baseline: 'Baseline',
  'all-court': 'All-court',
  net: 'Net',
};

export const PACES = ['slow', 'medium', 'fast'] as const;
export type Pace = (typeof PACES)[number];
export const PACE_NAMES: Record<Pace, string> = { slow: 'Slow', medium: 'Medium', fast: 'Fast' };

export const GOALS = ['casual', 'training', 'competition'] as const;
export type Goal = (typeof GOALS)[number];
export const GOAL_NAMES: Record<Goal, string> = {
  casual: 'Casual play',
  training: 'Training',
  competition: 'Competition',
};
