import { create } from 'zustand';

/** The locale that the app is shown in. Null until its language has loaded. */
export const useLocale = create<{ locale: string | null }>(() => ({ locale: null }));
