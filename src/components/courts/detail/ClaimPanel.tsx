/** For a court without a manager: the way to claim it. */
import { claimForm, courtClaimsApi } from '@core/api/courtClaims';
import type { CourtDetail } from '@core/api/courtShapes';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { Action, AppText, Panel, Sheet, SubmitAction } from '../../common';
import FormText from '../../common/fields/FormText';

interface Props {
  court: CourtDetail;
}

export default function ClaimPanel({ court: { id, isClaimedByMe } }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const form = useServerForm(claimForm, { details: '' }, async (body) => {
    await call(courtClaimsApi.send, { params: { id }, body });
    setOpen(false);
  });
  return (
    <Panel title={t('Do you manage this court?')}>
      {isClaimedByMe ? (
        <AppText>{t('We’re checking your claim, and will let you know.')}</AppText>
      ) : (
        <>
          <AppText tone="muted">
            {t('Claim it for free, to add photos, hours, prices and a way to book.')}
          </AppText>
          <Action kind="outline" label={t('Claim this court')} onPress={() => setOpen(true)} />
        </>
      )}
      <Sheet title={t('Claim this court')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <FormText
          control={form.control}
          name="details"
          label={t('How can we check?')}
          hint={t('Your role, and the venue’s phone or website. Only operators read this.')}
          multiline
        />
        <SubmitAction form={form} label={t('Send')} />
      </Sheet>
    </Panel>
  );
}
