/** A session's summary, from the outbox until the server has it. */
import { mirrorApi } from '@core/api/mirror';
import { t } from '@core/language';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import trash from '@iconify-icons/mdi/trash-can-outline';
import type { ReactNode } from 'react';
import { Action, Callout, DetailFrame, IconAction } from '@/components/common';
import SessionSummary from '@/components/mirror/SessionSummary';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { deleteSession } from '@/services/mirror/runningSession';
import { sessionUploads } from '@/services/mirror/uploads';
import { sendAgain } from '@/stores/outbox';
import { ask } from '@/stores/prompts';

export default function MirrorSessionScreen({
  route,
  navigation,
}: ScreenProps<'MirrorSession'>): ReactNode {
  const { params } = route;
  const unsent = sessionUploads.useItems().find(({ id }) => id === params.id);
  const saved = useServerData(mirrorApi.get, { params }, { enabled: !unsent });

  async function remove(): Promise<void> {
    if (
      !(await ask({
        title: t('Delete this session?'),
        confirmLabel: t('Delete'),
        isDestructive: true,
      }))
    )
      return;
    deleteSession(params.id);
    navigation.popTo('Mirror');
  }

  return (
    <DetailFrame
      title={t('Session summary')}
      source={unsent ? { data: unsent.payload, error: null, refetch: saved.refetch } : saved}
      actions={() => <IconAction icon={trash} label={t('Delete session')} onPress={remove} />}
      footer={() =>
        unsent?.refusal && <Action label={t('Send again')} onPress={() => sendAgain(unsent)} />
      }
    >
      {(session) => (
        <>
          <Callout tone="error" text={unsent?.refusal} />
          {unsent?.refusal === null && (
            <Callout icon={cloudUpload} text={t('Kept on this device until it can be uploaded.')} />
          )}
          <SessionSummary session={session} />
        </>
      )}
    </DetailFrame>
  );
}
