/**
 * All that a reader may see of a thread's numbers above `after`, up to and including `upTo`.
 * A number inside it with no message was removed or is hidden, so it needn't be asked for.
 */
export interface ThreadSlice<Item extends { number: number }> {
  after: number;
  upTo: number;
  /** Oldest first. */
  items: Item[];
}

type Bounds = Pick<ThreadSlice<never>, 'after' | 'upTo'>;

export function sliceOf<Item extends { number: number }>(item: Item): ThreadSlice<Item> {
  return { after: item.number - 1, upTo: item.number, items: [item] };
}

/** Whether no number lies between the two. */
export function slicesTouch(a: Bounds, b: Bounds): boolean {
  return a.after <= b.upTo && b.after <= a.upTo;
}

/**
 * Adds what has just arrived to what is cached; where both cover a number, the fresh one is right.
 * Of two that don't touch the later is kept, so that a thread is never shown with a hole in it.
 */
export function mergeSlices<Item extends { number: number }>(
  cached: ThreadSlice<Item> | undefined,
  fresh: ThreadSlice<Item>,
): ThreadSlice<Item> {
  if (!cached) return fresh;
  if (!slicesTouch(cached, fresh)) return fresh.upTo > cached.upTo ? fresh : cached;
  return {
    after: Math.min(cached.after, fresh.after),
    upTo: Math.max(cached.upTo, fresh.upTo),
    items: [
      ...cached.items.filter(({ number }) => number <= fresh.after),
      ...fresh.items,
      ...cached.items.filter(({ number }) => number > fresh.upTo),
    ],
  };
}

/** The end of a slice, with at most this many messages. */
export function newestOf<Item extends { number: number }>(
  { after, upTo, items }: ThreadSlice<Item>,
  count: number,
): ThreadSlice<Item> {
  return { after: items.at(-count - 1)?.number ?? after, upTo, items: items.slice(-count) };
}
