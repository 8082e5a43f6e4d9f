import type { Area } from '../area';

export const matchesArea: Area = { routes: [] };
