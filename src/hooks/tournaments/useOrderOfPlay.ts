import { orderOfPlayApi, type OrderChange, type OrderOfPlay } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';
import { useServerData } from '..';
import { useTask, type Runnable } from '../useAction';

export function useOrderOfPlay(id: string): UseQueryResult<OrderOfPlay> {
  return useServerData(orderOfPlayApi.get, { params: { id } });
}

/** Says how many matches a change moved, and asks before a move by hand moves others. */
export function useOrderChange(
  { categories: [{ id }], version }: OrderOfPlay,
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
