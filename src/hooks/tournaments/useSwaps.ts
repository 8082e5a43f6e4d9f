import { useState } from 'react';

export interface Swaps {
  order: string[];
  /** Tapped first, and waiting for whom to swap with. */
  pickedId: string | undefined;
  pick: (id: string) => void;
  isChanged: boolean;
  reset: () => void;
}

function swapped(order: string[], [one, other]: string[]): string[] {
  const [from, to] = [order.indexOf(one), order.indexOf(other)];
  if (from < 0 || to < 0) return order;
  const changed = [...order];
  [changed[from], changed[to]] = [other, one];
  return changed;
}

/** A proposed order with the organiser's swaps, which are kept if the proposal changes meanwhile. */
export function useSwaps(proposed: string[]): Swaps {
  const [pairs, setPairs] = useState<string[][]>([]);
  const [tappedId, setTappedId] = useState<string>();
  const pickedId = proposed.find((id) => id === tappedId);
  return {
    order: pairs.reduce(swapped, proposed),
    pickedId,
    pick(id) {
      if (pickedId && pickedId !== id) setPairs([...pairs, [pickedId, id]]);
      setTappedId(pickedId ? undefined : id);
    },
    isChanged: pairs.length > 0,
    reset: () => setPairs([]),
  };
}
