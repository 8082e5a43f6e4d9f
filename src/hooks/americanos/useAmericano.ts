import { americanosApi, type Americano } from '@core/api/americanos';
import { changeOutbox, startOutbox } from '@/services/americanos/outboxes';
import { startedOffline, withChange } from '@/services/americanos/unsent';
import { useServerData } from '../useServerData';

interface Unsent {
  start: ReturnType<typeof startOutbox.useItems>[number] | undefined;
  changes: ReturnType<typeof changeOutbox.useItems>;
}

/** What this device holds of one Americano: waiting, or refused. */
export function useUnsent(id: string): Unsent {
  return {
    start: startOutbox.useItems().find((item) => item.id === id),
    changes: changeOutbox.useItems().filter(({ payload }) => payload.americanoId === id),
  };
}

interface AmericanoSource {
  data: Americano | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** The server's copy, with this device's unsent changes made to it. */
export function useAmericano(id: string): AmericanoSource {
  const { start, changes } = useUnsent(id);
  const { data, error, refetch } = useServerData(
    americanosApi.get,
    { params: { id } },
    { enabled: !start },
  );
  const stored = start ? startedOffline(start.payload) : data;
  // A refused start takes its changes with it, and they are all that there is of the evening.
  const shown = changes.filter(({ refusal }) => start || !refusal);
  return {
    data: stored && shown.map(({ payload }) => payload.change).reduce(withChange, stored),
    error: start ? null : error,
    refetch,
  };
}
