import type { AppParts } from '@/services/parts';

export const localClubParts: Partial<AppParts> = {};
