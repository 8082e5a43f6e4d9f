import type { Area } from '../area';

export const guardiansArea: Area = { routes: [] };
