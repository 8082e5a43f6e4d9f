/** A form's main button, under the reason its last try failed. */
import type { ReactNode } from 'react';
import Action, { type ActionProps } from './Action';
import Callout from './Callout';
import SheetActions from './SheetActions';

interface Props extends Omit<ActionProps, 'onPress'> {
  form: { submit: () => void; isBusy: boolean; problem: string | undefined };
}

export default function SubmitAction({ form, ...action }: Props): ReactNode {
  return (
    <SheetActions>
      <Callout tone="error" text={form.problem} />
      <Action {...action} onPress={form.submit} isBusy={form.isBusy} />
    </SheetActions>
  );
}
