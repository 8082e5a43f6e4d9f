import { t } from '@core/language';
import camera from '@iconify-icons/mdi/camera-outline';
import { useEffect, useState, type ReactNode } from 'react';
import { PageFrame, StatusMessage } from '@/components/common';
import LiveSession from '@/components/mirror/live/LiveSession';
import type { ScreenProps } from '@/navigation/types';
import { useMirror } from '@/stores/mirror';

export default function MirrorLiveScreen({ navigation }: ScreenProps<'MirrorLive'>): ReactNode {
  const running = useMirror((mirror) => mirror.running);
  // A running session guards its screen, so the summary waits until it is gone.
  const [endedId, setEndedId] = useState<string>();
  useEffect(() => {
    if (endedId) navigation.replace('MirrorSession', { id: endedId });
  }, [endedId, navigation]);

  if (running) return <LiveSession key={running.id} session={running} onEnded={setEndedId} />;
  return (
    <PageFrame title={t('Court mirror')}>
      {!endedId && (
        <StatusMessage
          icon={camera}
          title={t('No session is running')}
          action={{ label: t('New session'), onPress: () => navigation.replace('MirrorSetup') }}
        />
      )}
    </PageFrame>
  );
}
