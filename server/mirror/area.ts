import type { Area } from '../area';

export const mirrorArea: Area = { routes: [] };
