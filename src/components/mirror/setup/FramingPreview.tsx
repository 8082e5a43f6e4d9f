/**
 * The session's own camera, not expo-camera's preview. On Android that one would run on the newer
 * CameraX that VisionCamera brings, and in a browser it stays on if closed while still opening.
 */
import { t } from '@core/language';
import { asyncNoop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { useStayAwake } from '@/hooks/useStayAwake';
import { toast } from '@/stores/prompts';
import CameraCard, { useCameraHeight } from '../CameraCard';
import LiveCamera from '../live/LiveCamera';

const explain = (): void => toast(t('The camera didn’t start. Another app may be using it.'));

export default function FramingPreview(): ReactNode {
  const maxHeight = useCameraHeight();
  useStayAwake();
  return (
    <CameraCard>
      <LiveCamera onPicture={asyncNoop} onFailed={explain} maxHeight={maxHeight} />
    </CameraCard>
  );
}
