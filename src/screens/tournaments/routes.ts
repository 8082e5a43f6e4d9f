import type { ScreenTable } from '@/navigation/types';

export const tournamentsScreens = {} satisfies ScreenTable;
