/** An operator's button. It says what will happen, and takes the reason that goes in the log. */
import { reasonForm } from '@core/api/moderation';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { useServerForm } from '@/hooks/useServerForm';
import { toast } from '@/stores/prompts';
import { Action, Sheet, SubmitAction, AppText, type ActionProps } from '../common';
import FormText from '../common/fields/FormText';

interface Props extends Pick<ActionProps, 'label' | 'kind'> {
  effect: string;
  noteLabel?: string;
  /** Whether the user concerned gets to read the note. */
  isShared?: boolean;
  send: (body: { note: string }) => Promise<unknown>;
  /** Takes the place of the button. */
  opener?: (open: () => void) => ReactNode;
  /** Further fields, above the note. */
  children?: ReactNode;
}

export default function Decision({
  label,
  kind = 'tonal',
  effect,
  noteLabel = t('Reason'),
  isShared,
  send,
  opener = (open) => <Action kind={kind} label={label} onPress={open} />,
  children,
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const form = useServerForm(reasonForm, { note: '' }, async (body): Promise<void> => {
    await send(body);
    setOpen(false);
    toast(t('Done, and written in the log.'));
  });

  function open(): void {
    if (form.formState.isSubmitSuccessful && !form.problem) form.reset();
    setOpen(true);
  }

  return (
    <>
      {opener(open)}
      <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <AppText>{effect}</AppText>
        {children}
        <FormText
          control={form.control}
          name="note"
          label={noteLabel}
          hint={isShared ? t('They will read this.') : t('Only operators read this.')}
          multiline
        />
        <SubmitAction form={form} label={t('Confirm')} />
      </Sheet>
    </>
  );
}
