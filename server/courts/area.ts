import type { Area } from '../area';

export const courtsArea: Area = { routes: [] };
