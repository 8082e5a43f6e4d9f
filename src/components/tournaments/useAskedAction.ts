import type { Endpoint, InputOf } from '@core/api/endpoint';
import { useAction } from '@/hooks';
import { ask, type Question } from '@/stores/prompts';

/** A call to the server that is only made once the user has confirmed it. */
export function useAskedAction<E extends Endpoint>(
  contract: E,
  onDone?: () => void,
): (question: Question, input: InputOf<E>) => Promise<void> {
  const { run } = useAction(contract, { onDone });
  return async (question, input) => {
    if (await ask({ isDestructive: true, ...question })) run(input);
  };
}
