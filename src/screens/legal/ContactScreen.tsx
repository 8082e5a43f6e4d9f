/** How to reach whoever runs this server. */
import { serviceApi } from '@core/api/service';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Callout, ContactButtons, DetailFrame, Panel, AppText } from '@/components/common';
import AppealPanel from '@/components/youth/AppealPanel';
import { useServerData } from '@/hooks';
import { useSession } from '@/stores/session';

export default function ContactScreen(): ReactNode {
  const isSignedIn = useSession((session) => session.account !== null);
  return (
    <DetailFrame title={t('Contact')} source={useServerData(serviceApi.about, {})}>
      {({ operator: { name, address, email } }) => (
        <>
          {isSignedIn && (
            <AppealPanel
              title={t('Write to the team')}
              hint={t('For a wrong birth date, a court that is yours, or anything else.')}
            />
          )}
          <Panel title={name}>
            <AppText selectable tone="muted">
              {address}
            </AppText>
            <ContactButtons contact={{ email, phone: '' }} subject="Letcord" />
          </Panel>
          <Callout text={t('If someone is in danger, call the emergency services first.')} />
        </>
      )}
    </DetailFrame>
  );
}
