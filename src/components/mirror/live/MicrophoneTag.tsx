/** Listens for as long as it is shown, and says whether the microphone is working. */
import { t } from '@core/language';
import type { Sound } from '@core/mirror/sound/impacts';
import microphone from '@iconify-icons/mdi/microphone';
import microphoneOff from '@iconify-icons/mdi/microphone-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Tag } from '@/components/common';
import { keepListening } from '@/services/mirror/keepListening';
import { changeSession } from '@/services/mirror/runningSession';
import { useMicrophone } from '@/hooks/mirror/useMicrophone';

interface Props {
  onSound: (sound: Sound) => void;
}

export default function MicrophoneTag({ onSound }: Props): ReactNode {
  const open = useMicrophone();
  const [isInGap, setInGap] = useState(false);

  useEffect(
    () =>
      keepListening(open, {
        onSound,
        onGap() {
          setInGap(true);
          changeSession(({ micGaps }) => ({ micGaps: micGaps + 1 }));
        },
        onBack: () => setInGap(false),
      }),
    [open, onSound],
  );

  return isInGap ? (
    <Tag tone="caution" icon={microphoneOff} label={t('Restarting microphone')} />
  ) : (
    <Tag tone="mint" icon={microphone} label={t('Listening')} />
  );
}
