/** A running session, as a whole screen. */
import { t } from '@core/language';
import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import microphoneOff from '@iconify-icons/mdi/microphone-off';
import pause from '@iconify-icons/mdi/pause';
import play from '@iconify-icons/mdi/play';
import stop from '@iconify-icons/mdi/stop';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  Action,
  PageFrame,
  StatusMessage,
  Row,
  Tag,
  Waiting,
  type StatusMessageProps,
} from '@/components/common';
import { useIsInView } from '@/hooks/useIsInView';
import { reportCrash } from '@/services/crashes/crashReports';
import { feelConfirmed } from '@/services/device/haptics';
import { changeSession, finishSession } from '@/services/mirror/runningSession';
import type { RunningSession } from '@/stores/mirror';
import { ask } from '@/stores/prompts';
import { usePoseModel } from '@/hooks/mirror/usePoseModel';
import LiveTally from './LiveTally';
import MicrophoneTag from './MicrophoneTag';
import { useLiveSession } from '@/hooks/mirror/useLiveSession';
import Viewfinder from './Viewfinder';

interface Props {
  session: RunningSession;
  onEnded: (id: string) => void;
}

const PAUSED = { icon: pause, title: 'Paused', message: 'The camera and microphone are off.' };
const CAMERA_LOST = {
  icon: cameraOff,
  title: 'The camera stopped',
  message:
    'Your strokes are safe. Check that Letcord may use the camera and that no other app has it, then resume.',
};

/** Pause and End take the place of Start session, so they wait out the second half of a double tap. */
const DOUBLE_TAP_MS = 1000;

export default function LiveSession({ session, onEnded }: Props): ReactNode {
  const loading = usePoseModel();
  const [halt, setHalt] = useState<StatusMessageProps | null>(null);
  const isPaused = !useIsInView() || halt !== null;
  const pipeline = useLiveSession({ session, model: loading.model, isPaused, onTimeUp: end });

  const [isStarting, setStarting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setStarting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const onCameraFailed = useCallback((error: unknown) => {
    reportCrash(error);
    setHalt(CAMERA_LOST);
  }, []);

  function end(): void {
    pipeline?.flush();
    changeSession();
    finishSession();
    feelConfirmed();
    onEnded(session.id);
  }

  usePreventRemove(true, async () => {
    if (
      await ask({
        title: t('End this session?'),
        confirmLabel: t('End and save'),
        cancelLabel: t('Keep playing'),
      })
    )
      end();
  });

  const footer = (
    <Row>
      <Action
        grow
        kind="tonal"
        icon={halt ? play : pause}
        label={halt ? t('Resume') : t('Pause')}
        disabled={isStarting}
        onPress={() => setHalt(halt ? null : PAUSED)}
      />
      <Action grow icon={stop} label={t('End session')} disabled={isStarting} onPress={end} />
    </Row>
  );

  return (
    <PageFrame title={t('Court mirror')} footer={footer}>
      {isPaused && <StatusMessage {...(halt ?? PAUSED)} />}
      {!isPaused && !pipeline && <Waiting source={loading} />}
      {!isPaused && pipeline && (
        <Viewfinder pipeline={pipeline} spot={session.spot} onFailed={onCameraFailed}>
          {session.hadMicrophone ? (
            <MicrophoneTag onSound={pipeline.hear} />
          ) : (
            <Tag icon={microphoneOff} label={t('Camera only')} />
          )}
        </Viewfinder>
      )}
      <LiveTally session={session} />
    </PageFrame>
  );
}
