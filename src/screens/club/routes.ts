import type { ScreenTable } from '@/navigation/types';

export const clubScreens = {} satisfies ScreenTable;
