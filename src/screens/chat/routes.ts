import type { ScreenTable } from '@/navigation/types';

export const chatScreens = {} satisfies ScreenTable;
