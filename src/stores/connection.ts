import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  /** False from a slow or failed request until the next answer. */
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOffline = ({ hasNetwork, serverAnswers }: Connection): boolean =>
  !hasNetwork || !serverAnswers;

/** Returns the way to stop listening. */
export function onBackOnline(listener: () => void): () => void {
  return useConnection.subscribe((connection, before) => {
    if (isOffline(before) && !isOffline(connection)) listener();
  });
}
