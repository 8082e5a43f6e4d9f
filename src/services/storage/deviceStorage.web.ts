import localforage from 'localforage';

export const deviceStorage = localforage.createInstance({ name: 'letcord' });

/** Otherwise a browser may clear it, unsent matches included, when it is unused or space is short. */
export function askToKeepStorage(): void {
  // Missing over plain http.
  void navigator.storage?.persist();
}
