/** The page around the web app: the shell that it paints first, its service worker and its release. */
import { noop } from 'es-toolkit/function';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

const ANSWER_WAIT_MS = 3000;

/** For public/shell.js, which can't wait for the stores to be read. */
function noteNextShell(): void {
  const { appearance } = useSettings.getState();
  const isSignedIn = useSession.getState().account !== null;
  try {
    localStorage.setItem('shell', JSON.stringify({ appearance, isSignedIn }));
  } catch {
    // A browser that keeps nothing gets the first visit's shell.
  }
}

export function takeOverFromShell(): void {
  document.getElementById('shell')?.remove();
  noteNextShell();
  useSettings.subscribe(noteNextShell);
  useSession.subscribe(noteNextShell);
}

/** Last of all, so that the service worker saves what the page has fetched, and slows nothing. */
export function installApp(): void {
  performance.mark('whole-app-loaded');
  // A build gets its worker with its manifest. Browsers offer workers only over HTTPS and on localhost.
  if (document.querySelector('link[rel="manifest"]'))
    navigator.serviceWorker?.register('/serviceWorker.js').catch(noop);
}

/** Whether the server's page now names other scripts than this one started with. */
export async function isOutdated(): Promise<boolean> {
  try {
    // Any screen's address gives the page. The service worker would answer "/" itself.
    const answer = await fetch('/about', { signal: AbortSignal.timeout(ANSWER_WAIT_MS) });
    const page = await answer.text();
    const scripts = [...document.querySelectorAll('script[defer][src^="/"]')];
    return answer.ok && scripts.some((script) => !page.includes(script.getAttribute('src')!));
  } catch {
    return false;
  }
}

export function openNewRelease(): void {
  location.reload();
}
