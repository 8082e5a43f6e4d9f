/** expo-audio has no stream of samples in a browser, so this is Web Audio. */
import type { OpenMicrophone } from '@/services/mirror/keepListening';

// What clears up a voice would take the ball's sound for noise.
const UNTREATED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const openMicrophone: OpenMicrophone = async (onSound) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNTREATED });
  const audio = new AudioContext();
  const close = (): void => {
    for (const track of stream.getTracks()) track.stop();
    void audio.close();
  };
  try {
    await audio.audioWorklet.addModule('/microphoneTap.js');
    const tap = new AudioWorkletNode(audio, 'microphone-tap', { numberOfOutputs: 0 });
    tap.port.onmessage = ({ data }) =>
      onSound({ t: Date.now(), samples: data, sampleRate: audio.sampleRate });
    audio.createMediaStreamSource(stream).connect(tap);
    return close;
  } catch (error) {
    close();
    throw error;
  }
};

export function useMicrophone(): OpenMicrophone {
  return openMicrophone;
}
