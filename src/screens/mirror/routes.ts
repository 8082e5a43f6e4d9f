import type { ScreenTable } from '@/navigation/types';

export const mirrorScreens = {} satisfies ScreenTable;
