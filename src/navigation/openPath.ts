/** Opens screens by address, for notices and other code that stands outside the navigator. */
type Listener = (url: string) => void;

export const LINK_PREFIX = 'letcord://';

const listeners = new Set<Listener>();

export function openPath(path: string): void {
  for (const listener of listeners) listener(path);
}

export function onPathOpened(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
