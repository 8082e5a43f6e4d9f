/**
 * All that a reader may see of a thread's numbers above `after`, up to and including `upTo`.
 * A number inside it with no message was removed or is hidden, so it needn't be asked for.
 */
export interface Stretch<Item extends { number: number }> {
  after: number;
  upTo: number;
  /** Oldest first. */
  items: Item[];
}

type Bounds = Pick<Stretch<never>, 'after' | 'upTo'>;

export function stretchOf<Item extends { number: number }>(item: Item): Stretch<Item> {
  return { after: item.number - 1, upTo: item.number, items: [item] };
}

/** Whether no number lies between the two. */
export function stretchesTouch(a: Bounds, b: Bounds): boolean {
  return a.after <= b.upTo && b.after <= a.upTo;
}

/**
 * Adds what has just arrived to what is held; where both cover a number, the fresh one is right.
 * Of two that don't touch the later is kept, so that a thread is never shown with a hole in it.
 */
export function joinStretches<Item extends { number: number }>(
  held: Stretch<Item> | undefined,
  fresh: Stretch<Item>,
): Stretch<Item> {
  if (!held) return fresh;
  if (!stretchesTouch(held, fresh)) return fresh.upTo > held.upTo ? fresh : held;
  return {
    after: Math.min(held.after, fresh.after),
    upTo: Math.max(held.upTo, fresh.upTo),
    items: [
      ...held.items.filter(({ number }) => number <= fresh.after),
      ...fresh.items,
      ...held.items.filter(({ number }) => number > fresh.upTo),
    ],
  };
}

/** The end of a stretch, with at most this many messages. */
export function newestOf<Item extends { number: number }>(
  { after, upTo, items }: Stretch<Item>,
  count: number,
): Stretch<Item> {
  return { after: items.at(-count - 1)?.number ?? after, upTo, items: items.slice(-count) };
}
