import { chromiumOptions } from '../chromium';

/** Chromium with a film as its camera. Its microphone plays the sound, or beeps. */
export function chromiumFilming(film: string, sound?: string) {
  return {
    ...chromiumOptions,
    args: [
      ...chromiumOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
      ...(sound ? [`--use-file-for-fake-audio-capture=${sound}`] : []),
    ],
  };
}

export const MAY_FILM = { permissions: ['camera', 'microphone'] };
