/** Past sessions, and the way into a new one. */
import { t } from '@core/language';
import camera from '@iconify-icons/mdi/camera-outline';
import type { ReactNode } from 'react';
import { Action, ListFrame, type ActionProps } from '@/components/common';
import SessionTile from '@/components/mirror/SessionTile';
import { usePastSessions } from '@/hooks/mirror/usePastSessions';
import type { ScreenProps } from '@/navigation/types';
import { useMirror } from '@/stores/mirror';

export default function MirrorScreen({ navigation }: ScreenProps<'Mirror'>): ReactNode {
  const sessions = usePastSessions();
  const runningId = useMirror(({ running }) => running?.id);
  const start: ActionProps = {
    kind: 'ball',
    icon: camera,
    label: t('New session'),
    onPress: () => navigation.navigate('MirrorSetup'),
  };

  function open(id: string): void {
    if (id === runningId) navigation.navigate('MirrorLive');
    else navigation.navigate('MirrorSession', { id });
  }

  return (
    <ListFrame
      title={t('Court mirror')}
      source={sessions}
      keyOf={({ id }) => id}
      renderItem={(session) => <SessionTile session={session} onPress={() => open(session.id)} />}
      empty={{
        icon: camera,
        title: t('No sessions yet – play your first'),
        message: t(
          'Prop your phone behind the baseline, and it counts your forehands, backhands, serves and volleys.',
        ),
        action: start,
      }}
      footer={sessions.items?.length !== 0 && <Action {...start} />}
    />
  );
}
