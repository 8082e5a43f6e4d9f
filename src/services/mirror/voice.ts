/** Speaks to a player who can't see the screen. */
import { currentLanguage, USUAL_LOCALES } from '@core/language';
import { withTimeout } from 'es-toolkit/promise';
import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { useMirror } from '@/stores/mirror';
import { withMicrophoneClosed } from './keepListening';

/** A device without a voice may never answer. */
const LONGEST_MS = 8000;

async function speakToEnd(text: string): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // On Android, expo-speech doesn't know a language that comes with a region.
  const language = Platform.OS === 'android' ? currentLanguage() : USUAL_LOCALES[currentLanguage()];
  await new Promise<void>((resolve, reject) =>
    speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject }),
  );
}

/** The microphone would take the voice for a hit, and while it is open an iPhone plays nothing. */
export function say(text: string): void {
  if (!useMirror.getState().warnsAloud) return;
  withMicrophoneClosed(() => withTimeout(() => speakToEnd(text), LONGEST_MS).catch(stop));
}
