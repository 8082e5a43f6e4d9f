import type { ScreenTable } from '@/navigation/types';

export const courtsScreens = {} satisfies ScreenTable;
