export const SURFACE_NAMES = {
  clay: 'Clay',
  hard: 'Hard',
  grass: 'Grass',
  turf: 'Artificial grass',
  carpet: 'Carpet',
  sand: 'Sand',
} as const;
export type Surface = keyof typeof SURFACE_NAMES;
export const SURFACES = Object.keys(SURFACE_NAMES) as Surface[];

/** A manager publishes or hides a court; only an operator removes one. */
export const COURT_STATUSES = ['published', 'hidden', 'removed'] as const;
export type CourtStatus = (typeof COURT_STATUSES)[number];

export const MOST_COURT_PHOTOS = 8;
export const TOO_MANY_PHOTOS = `A court can have at most ${MOST_COURT_PHOTOS} photos.`;

export const MOST_STARS = 5;
export const MOST_MAP_PINS = 200;
