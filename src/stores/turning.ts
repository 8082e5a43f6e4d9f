import { create } from 'zustand';

/** Whether the screen in view may turn with the phone. */
export const useTurning = create(() => ({ canTurn: false }));
