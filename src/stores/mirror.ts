import type { MirrorSession } from '@core/api/mirror';
import type { Point } from '@core/mirror/geometry';
import type { Hand } from '@core/mirror/strokes';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keepForOwner } from './keepForOwner';
import { onDevice } from './persisted';

/** Written to the device at every change, so that a crash loses nothing. */
export interface RunningSession extends MirrorSession {
  id: string;
  /** Where the player tapped, in shares of the picture's width and height. */
  spot: Point | null;
  /** Until the player resumes, the camera stays off, even after a reload. */
  pauseReason?: 'paused' | 'cameraFailed';
}

interface Mirror {
  hand: Hand;
  warnsAloud: boolean;
  running: RunningSession | null;
}

const UNUSED: Mirror = { hand: 'right', warnsAloud: true, running: null };

export const useMirror = create<Mirror>()(persist(() => UNUSED, onDevice('mirror')));

keepForOwner(useMirror);
