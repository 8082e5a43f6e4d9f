/** A running session, as a whole screen. */
import { t, translatedTable } from '@core/language';
import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import microphoneOff from '@iconify-icons/mdi/microphone-off';
import pause from '@iconify-icons/mdi/pause';
import play from '@iconify-icons/mdi/play';
import stop from '@iconify-icons/mdi/stop';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Action, StatusMessage, Tag, Waiting } from '@/components/common';
import { useIsInView } from '@/hooks/useIsInView';
import { reportCrash } from '@/services/crashes/crashReports';
import { feelConfirmed } from '@/services/device/haptics';
import { changeSession, finishSession } from '@/services/mirror/runningSession';
import { say } from '@/services/mirror/voice';
import { useMirror, type RunningSession } from '@/stores/mirror';
import { ask } from '@/stores/prompts';
import { usePoseModel } from '@/hooks/mirror/usePoseModel';
import CameraPage from '../CameraPage';
import LiveTally from './LiveTally';
import MicrophoneTag from './MicrophoneTag';
import { useLiveSession } from '@/hooks/mirror/useLiveSession';
import Viewfinder from './Viewfinder';

interface Props {
  session: RunningSession;
  onEnded: (id: string) => void;
}

const PAUSE_MESSAGES = translatedTable(() => ({
  paused: {
    icon: pause,
    title: t('session::Paused'),
    message: t('The camera and microphone are off.'),
  },
  cameraFailed: {
    icon: cameraOff,
    title: t('The camera stopped'),
    message: t(
      'Your strokes are safe. Check that Letcord may use the camera and that no other app has it, then resume.',
    ),
  },
}));

/** Pause and End take the place of Start session, so they wait out the second half of a double tap. */
const DOUBLE_TAP_MS = 1000;

function onCameraFailed(error: unknown): void {
  reportCrash(error);
  if (!useMirror.getState().running?.pauseReason) say(PAUSE_MESSAGES.cameraFailed.title);
  changeSession(() => ({ pauseReason: 'cameraFailed' }));
}

export default function LiveSession({ session, onEnded }: Props): ReactNode {
  const loading = usePoseModel();
  const { pauseReason } = session;
  const isPaused = !useIsInView() || pauseReason !== undefined;
  const { pipeline, trouble } = useLiveSession({
    session,
    model: loading.model,
    isPaused,
    onTimeUp: end,
  });

  const [isStarting, setStarting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setStarting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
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

  const controls = (
    <>
      <Action
        grow
        kind="tonal"
        icon={pauseReason ? play : pause}
        label={pauseReason ? t('session::Resume') : t('session::Pause')}
        disabled={isStarting}
        onPress={() => changeSession(() => ({ pauseReason: pauseReason ? undefined : 'paused' }))}
      />
      <Action grow icon={stop} label={t('End session')} disabled={isStarting} onPress={end} />
    </>
  );

  const picture = (
    <>
      {isPaused && <StatusMessage {...PAUSE_MESSAGES[pauseReason ?? 'paused']} />}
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
    </>
  );

  return (
    <CameraPage title={t('Court mirror')} picture={picture} controls={controls}>
      <LiveTally session={session} trouble={trouble} />
    </CameraPage>
  );
}
