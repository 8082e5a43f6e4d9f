import { orderOfPlayApi, type OrderChange, type OrderOfPlay } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import { useQueries } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array';
import { call } from '@/services/api/client';
import type { ShownOrder } from '@/services/tournaments/orderOfPlay';
import { tournamentQuery } from '@/services/tournaments/tournamentQuery';
import { toast } from '@/stores/prompts';
import { useServerData } from '..';
import { useTask, type Runnable } from '../useAction';
import { useNeedsFreshData } from '../useIsInView';

interface OrderSource {
  data: ShownOrder | undefined;
  error: Error | null;
  refetch: () => unknown;
  isFetchedAfterMount: boolean;
}

/** Its categories are the app's own copies, which results reach one at a time. */
export function useOrderOfPlay(id: string): OrderSource {
  const {
    data: order,
    error,
    refetch,
    isFetchedAfterMount,
  } = useServerData(orderOfPlayApi.get, { params: { id } });
  const results = useQueries({
    queries: (order?.categoryIds ?? []).map(tournamentQuery),
    subscribed: useNeedsFreshData(),
  });
  const categories = compact(results.map(({ data }) => data));
  return {
    data: order && categories.length === results.length ? { ...order, categories } : undefined,
    error: error ?? results.find((result) => !result.data)?.error ?? null,
    refetch: () => Promise.all([refetch(), ...results.map((result) => result.refetch())]),
    isFetchedAfterMount,
  };
}

/** Says how many matches a change moved, and asks before a move by hand moves others. */
export function useOrderChange(
  { categoryIds: [id], version }: OrderOfPlay,
  onSaved: () => void,
): Runnable<OrderChange> {
  const task: Runnable<OrderChange> = useTask(
    async (change: OrderChange) => ({
      change,
      ...(await call(orderOfPlayApi.change, { params: { id }, body: { change, version } })),
    }),
    {
      onDone({ change, isSaved, moved }) {
        if (isSaved) {
          toast(
            t(
              '{count, plural, =0 {No match had to move.} one {# match moved.} other {# matches moved.}}',
              { count: moved },
            ),
          );
          onSaved();
        } else if (change.kind === 'move') {
          const question = {
            title: t(
              '{count, plural, one {Move # other match too?} other {Move # other matches too?}}',
              { count: moved - 1 },
            ),
            message: t(
              'That keeps everyone’s rest and the order of the rounds. Only those whose match moves are told.',
            ),
            confirmLabel: t('match::Move'),
            isDestructive: false,
          };
          void task.runIfSure(question, { ...change, movesOthers: true });
        }
      },
    },
  );
  return task;
}
