import { useEffect, useState } from 'react';
import { Outdated, type LaterPart } from '@/services/loading/laterPart';
import { openNewRelease } from '@/services/loading/page';
import { onBackOnline } from '@/stores/connection';

interface Loading<Exports> {
  loaded?: Exports;
  error: Error | null;
}

/** Loads a part unless it is there already. After a failure it tries again once the app is back online. */
export function useLaterPart<Exports>(
  part: LaterPart<Exports>,
): Loading<Exports> & { refetch: () => void } {
  const [{ loaded, error }, setState] = useState<Loading<Exports>>({
    loaded: part.loaded,
    error: null,
  });
  useEffect(() => {
    if (loaded) return;
    if (error) return onBackOnline(() => setState({ error: null }));
    part.load().then(
      (exports) => setState({ loaded: exports, error: null }),
      (refusal) => setState({ error: refusal }),
    );
  }, [part, loaded, error]);

  const refetch = error instanceof Outdated ? openNewRelease : () => setState({ error: null });
  return { loaded, error, refetch };
}
