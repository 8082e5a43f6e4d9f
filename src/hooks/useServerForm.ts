import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { reasonFor } from '@/services/api/reasonFor';
import { newFormSender } from '@/services/api/requestIds';
import { dismissToast } from '@/stores/prompts';
import { useTask } from './useAction';
import { useNewerVersion } from './useNewerVersion';

export type ServerForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  submit: () => void;
  isBusy: boolean;
  /** Why the last submit failed, to show beside its button. */
  problem: string | undefined;
};

/**
 * A form checked by the server's own schema. A refusal shows at the field that it names.
 * One that edits something takes its latest values, with their `version`, as the defaults.
 */
export function useServerForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  send: (values: Output) => Promise<unknown>,
): ServerForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [sender] = useState(newFormSender);
  const { run, isBusy } = useTask(
    send,
    {
      onFailed(error) {
        const field = error instanceof Refusal ? error.field?.split('.')[0] : undefined;
        const isShown = field && field !== 'version' && field in form.getValues();
        const at = isShown ? (field as Path<Input>) : 'root';
        form.setError(at, { message: reasonFor(error) }, { shouldFocus: true });
      },
    },
    sender,
  );
  useNewerVersion(form, defaultValues);
  const { root, ...atFields } = form.formState.errors;
  return {
    ...form,
    isBusy,
    submit: () => void (isBusy || form.handleSubmit(run, dismissToast)()),
    problem:
      root?.message ??
      (Object.keys(atFields).length > 0 ? t('Check what’s marked in red.') : undefined),
  };
}
