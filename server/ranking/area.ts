import type { Area } from '../area';

export const rankingArea: Area = { routes: [] };
