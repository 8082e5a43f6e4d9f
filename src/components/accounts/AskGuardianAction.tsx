/** What a youth has in place of a manager's or organiser's contact. */
import { youthApi, type GuardianRequest } from '@core/api/guardians';
import { t } from '@core/language';
import check from '@iconify-icons/mdi/check';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { toast } from '@/stores/prompts';
import { Action } from '../common';

export default function AskGuardianAction(body: GuardianRequest): ReactNode {
  const [isAsked, setAsked] = useState(false);
  const askGuardian = useAction(youthApi.askGuardian, {
    onDone() {
      setAsked(true);
      toast(t('We’ve passed it on to your guardian.'));
    },
  });
  return (
    <Action
      icon={isAsked ? check : shieldAccount}
      label={isAsked ? t('Guardian asked') : t('Ask my guardian')}
      disabled={isAsked}
      isBusy={askGuardian.isBusy}
      onPress={() => askGuardian.run({ body })}
    />
  );
}
