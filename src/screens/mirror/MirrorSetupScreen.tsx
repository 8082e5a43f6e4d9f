/** Before a session: permissions, where the phone goes, and which hand plays. */
import { t } from '@core/language';
import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import microphoneOff from '@iconify-icons/mdi/microphone-off';
import play from '@iconify-icons/mdi/play';
import { useEffect, useState, type ReactNode } from 'react';
import { Action, ChipChoices, optionsFrom, SwitchRow } from '@/components/common';
import CameraPage from '@/components/mirror/CameraPage';
import FramingPreview from '@/components/mirror/setup/FramingPreview';
import PlacementDrawing from '@/components/mirror/setup/PlacementDrawing';
import PlacementTips from '@/components/mirror/setup/PlacementTips';
import RefusalNote from '@/components/mirror/setup/RefusalNote';
import { usePermissions } from '@/hooks/mirror/usePermissions';
import { usePoseModel } from '@/hooks/mirror/usePoseModel';
import type { ScreenProps } from '@/navigation/types';
import { startSession } from '@/services/mirror/runningSession';
import { useMirror } from '@/stores/mirror';

export default function MirrorSetupScreen({ navigation }: ScreenProps<'MirrorSetup'>): ReactNode {
  const hand = useMirror((mirror) => mirror.hand);
  const warnsAloud = useMirror((mirror) => mirror.warnsAloud);
  const { camera, microphone, request } = usePermissions();
  // It loads while the phone is being placed.
  usePoseModel();

  // The preview has to let go of the camera before the session takes it.
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => {
    if (hasStarted) navigation.replace('MirrorLive');
  }, [hasStarted, navigation]);

  function start(): void {
    startSession(microphone?.granted === true);
    setStarted(true);
  }

  const isRefused = camera?.status === 'denied';
  const controls = camera?.granted ? (
    <Action
      grow
      kind="ball"
      icon={play}
      label={t('Start session')}
      disabled={hasStarted}
      onPress={start}
    />
  ) : (
    <Action
      grow
      label={isRefused ? t('Try again') : t('Allow camera and mic')}
      onPress={request.run}
      isBusy={request.isBusy}
    />
  );

  const picture = (
    <>
      {isRefused && (
        <RefusalNote
          icon={cameraOff}
          tone="error"
          consequence={t('The mirror can’t see your strokes without the camera.')}
        />
      )}
      {camera?.granted ? !hasStarted && <FramingPreview /> : <PlacementDrawing />}
    </>
  );

  return (
    <CameraPage title={t('Set up the mirror')} picture={picture} controls={controls}>
      {camera?.granted && (
        <>
          <ChipChoices
            label={t('I play with my')}
            options={optionsFrom({ left: t('Left hand'), right: t('Right hand') })}
            value={hand}
            onChange={(chosen) => useMirror.setState({ hand: chosen })}
          />
          <SwitchRow
            label={t('Say warnings aloud')}
            detail={t('The screen will face the fence, so turn the volume up.')}
            value={warnsAloud}
            onChange={(isOn) => useMirror.setState({ warnsAloud: isOn })}
          />
          {microphone?.status === 'undetermined' && (
            <Action kind="tonal" label={t('Also listen for the ball')} onPress={request.run} />
          )}
          {microphone?.status === 'denied' && (
            <RefusalNote
              icon={microphoneOff}
              tone="plain"
              consequence={t(
                'Without the microphone the camera counts alone, and may miss a soft stroke.',
              )}
            />
          )}
          <PlacementDrawing />
        </>
      )}
      <PlacementTips />
    </CameraPage>
  );
}
