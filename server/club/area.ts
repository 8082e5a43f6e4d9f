import type { Area } from '../area';

export const clubArea: Area = { routes: [] };
