import type { ScreenTable } from '@/navigation/types';

export const invitesScreens = {} satisfies ScreenTable;
