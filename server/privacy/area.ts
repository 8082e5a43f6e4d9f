import type { Area } from '../area';

export const privacyArea: Area = { routes: [] };
