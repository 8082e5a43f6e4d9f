import type { ScreenTable } from '@/navigation/types';

export const matchesScreens = {} satisfies ScreenTable;
