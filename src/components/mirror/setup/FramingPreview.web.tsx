/** In a browser, expo-camera's preview leaves the camera on if it closes while still opening. */
import { asyncNoop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { toast } from '@/stores/prompts';
import CameraStage, { useStageHeight } from '../CameraStage';
import LiveCamera from '../live/LiveCamera';

const explain = (): void => toast('The camera didn’t start. Another app may be using it.');

export default function FramingPreview(): ReactNode {
  const maxHeight = useStageHeight();
  return (
    <CameraStage>
      <LiveCamera onPicture={asyncNoop} onFailed={explain} maxHeight={maxHeight} />
    </CameraStage>
  );
}
