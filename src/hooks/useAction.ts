import type { Endpoint, InputOf, ReplyOf } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { delay } from 'es-toolkit/promise/delay';
import { useState } from 'react';
import { call } from '@/services/api/client';
import { reasonFor } from '@/services/api/reasonFor';
import { refreshServerData } from '@/services/api/refresh';
import { buttons, sendAs, type Sender } from '@/services/api/requestIds';
import { reportCrash } from '@/services/crashes/crashReports';
import { ask, dismissToast, toast, usePrompts, type Question } from '@/stores/prompts';

interface Outcomes<Result> {
  onDone?: (result: Result) => unknown;
  /** Replaces the toast that shows the reason. */
  onFailed?: (error: Error) => unknown;
}

export interface Runnable<Input> {
  run: (input: Input) => void;
  /** For what is hard to undo: asks first, and runs on a yes. */
  runIfSure: (question: Question, input: Input) => Promise<void>;
  isBusy: boolean;
}

const DOUBLE_PRESS_MS = 500;

/** A press that follows a question is meant, however soon it comes. */
function doublePressOver(): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = usePrompts.subscribe(({ question }) => question && resolve());
    void delay(DOUBLE_PRESS_MS).then(stopWatching).then(resolve);
  });
}

/** Anything that a press starts and that may fail: the user always hears why, and it happens once. */
export function useTask<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  { onDone, onFailed = (error) => toast(reasonFor(error)) }: Outcomes<Result> = {},
  sender: Sender = buttons,
): Runnable<Input> {
  const [presses] = useState(() => new Set<{ input: Input }>());
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => sendAs(sender, () => work(input)),
    onSuccess: (result) => onDone?.(result),
    onError(error) {
      // A refusal often means that the screen was out of date.
      if (error instanceof Refusal) void refreshServerData();
      else reportCrash(error);
      onFailed(error);
    },
  });

  function run(input: Input): void {
    if ([...presses].some((press) => isEqual(press.input, input))) return;
    // What the last press said could contradict how this one goes.
    dismissToast();
    const press = { input };
    presses.add(press);
    // `onError` has dealt with a failure, and the next press is a retry.
    void Promise.all([doublePressOver(), mutateAsync(input)])
      .catch(noop)
      .then(() => presses.delete(press));
  }

  return {
    run,
    async runIfSure(question, input) {
      if (await ask({ isDestructive: true, ...question })) run(input);
    },
    isBusy: isPending,
  };
}

/** A task that is one call to the server. */
export function useAction<E extends Endpoint>(
  contract: E,
  outcomes?: Outcomes<ReplyOf<E>>,
): Runnable<InputOf<E>> {
  return useTask((input: InputOf<E>) => call(contract, input), outcomes);
}
