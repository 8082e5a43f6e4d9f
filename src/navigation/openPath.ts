/** Opens screens by address, for notices and other code that stands outside the navigator. */
import { APP_SCHEME } from '@core/appLinks';

type Listener = (url: string) => void;

export const LINK_PREFIX = `${APP_SCHEME}://`;

const listeners = new Set<Listener>();

export function openPath(path: string): void {
  for (const listener of listeners) listener(path);
}

export function onPathOpened(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
