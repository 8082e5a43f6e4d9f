import type { AppParts } from '@/services/parts';

export const localPushParts: Partial<AppParts> = {};
