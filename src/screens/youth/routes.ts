import type { ScreenTable } from '@/navigation/types';

export const youthScreens = {} satisfies ScreenTable;
