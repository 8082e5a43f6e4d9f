import { setAudioModeAsync, useAudioStream } from 'expo-audio';
import { useCallback } from 'react';
import type { OpenMicrophone } from '@/services/mirror/keepListening';

const SAMPLE_RATE = 16_000;

export function useMicrophone(): OpenMicrophone {
  const { stream } = useAudioStream({ sampleRate: SAMPLE_RATE });
  return useCallback(
    async (onSound) => {
      await stream.start();
      const listener = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onSound({ t: Date.now(), samples: new Float32Array(data), sampleRate }),
      );
      return async () => {
        listener.remove();
        stream.stop();
        // The stream leaves iOS in a mode that plays quietly, and only this setting ends that mode.
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      };
    },
    [stream],
  );
}
