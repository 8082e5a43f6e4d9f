/** Says what a deletion does, then asks for the password and a last confirmation. */
import { passwordCheck } from '@core/api/privacy';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useServerForm } from '@/hooks/useServerForm';
import { ask } from '@/stores/prompts';
import { Callout, Panel, SubmitAction, AppText } from '../common';
import PasswordField from './PasswordField';

interface Props {
  /** The last confirmation, which says whose account it is. */
  question: string;
  warnings?: string[];
  remove: (body: { password: string }) => Promise<unknown>;
}

export default function DeletionForm({ question, warnings = [], remove }: Props): ReactNode {
  const form = useServerForm(passwordCheck, { password: '' }, async (body) => {
    const isSure = await ask({
      title: question,
      message: t('It happens at once, and nobody can undo it.'),
      confirmLabel: t('Delete for good'),
      isDestructive: true,
    });
    if (isSure) await remove(body);
  });
  return (
    <>
      {warnings.map((warning) => (
        <Callout key={warning} tone="caution" text={warning} />
      ))}
      <Panel title={t('What goes')}>
        <AppText>
          {t(
            'The profile, photos, contacts, chats, invites, notes, points, health data and court mirror sessions. The e-mail or phone number is free to sign up again.',
          )}
        </AppText>
      </Panel>
      <Panel title={t('What stays, as “Former user”')}>
        <AppText>
          {t(
            'Confirmed matches, places in draws and the stars of reviews, so that opponents keep their points. Names given to courts, events and groups stay too. Reported words are kept without a name until the report is closed.',
          )}
        </AppText>
      </Panel>
      <PasswordField form={form} />
      <SubmitAction form={form} kind="danger" label={t('Delete account')} />
    </>
  );
}
