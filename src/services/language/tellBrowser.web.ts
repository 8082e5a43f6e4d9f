import type { Language } from '@core/language';

/** Sets the page's language for screen readers, and has the service worker keep its catalogue. */
export function tellBrowser(language: Language): void {
  document.documentElement.lang = language;
  // Browsers offer service workers only over HTTPS and on localhost.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers) return;
  const tellWorker = (): void =>
    void workers.ready.then(({ active }) => active?.postMessage({ language }));
  workers.oncontrollerchange = tellWorker;
  tellWorker();
}
