/** Writes to the operators, and shows what became of the last message. */
import { appealsApi, type Appeal } from '@core/api/appeals';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';
import { Callout, Panel, SubmitAction, Waiting } from '../common';
import FormText from '../common/fields/FormText';

interface Props {
  title: string;
  hint: string;
}

function AppealForm({ hint, last }: Pick<Props, 'hint'> & { last: Appeal | null }): ReactNode {
  const isWaiting = last?.answer === null;
  const form = useServerForm(
    appealsApi.send.body,
    { text: isWaiting ? last.text : '' },
    async (body) => {
      await call(appealsApi.send, { body });
      toast(t('Message sent.'));
    },
  );
  return (
    <>
      <Callout
        tone="mint"
        text={
          last &&
          (isWaiting
            ? t('We have your message, and will answer here.')
            : t('Our answer: {answer}', { answer: last.answer ?? '' }))
        }
      />
      <FormText
        control={form.control}
        name="text"
        label={t('Your message')}
        hint={hint}
        multiline
      />
      <SubmitAction form={form} label={isWaiting ? t('Update message') : t('Send message')} />
    </>
  );
}

export default function AppealPanel({ title, hint }: Props): ReactNode {
  const source = useServerData(appealsApi.mine, {});
  const last = source.data?.appeal;
  return (
    <Panel title={title}>
      {last === undefined ? (
        <Waiting source={source} />
      ) : (
        <AppealForm key={last?.answer} hint={hint} last={last} />
      )}
    </Panel>
  );
}
