import type { Area } from '../area';

export const tournamentsArea: Area = { routes: [] };
