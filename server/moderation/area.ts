import type { Area } from '../area';

export const moderationArea: Area = { routes: [] };
