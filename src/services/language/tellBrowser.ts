import type { Language } from '@core/language';

/** A phone has neither a page nor a service worker. */
export function tellBrowser(_language: Language): void {}
