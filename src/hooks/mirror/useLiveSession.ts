import { openPipeline, type Pipeline } from '@core/mirror/pipeline';
import type { PoseModel } from '@core/mirror/pose/readPose';
import { canGoOn, MOST_STROKES } from '@core/mirror/session';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { showOnLockScreen, type Phase } from '@/services/mirror/onLockScreen';
import { addStroke, changeSession } from '@/services/mirror/runningSession';
import { useMirror, type RunningSession } from '@/stores/mirror';

const HEARTBEAT_MS = 10_000;

interface Options {
  session: RunningSession;
  model: PoseModel | null;
  isPaused: boolean;
  onTimeUp: () => void;
}

/** Feeds strokes into the session, keeps it alive, and shows it on the lock screen. */
export function useLiveSession({ session, model, isPaused, onTimeUp }: Options): Pipeline | null {
  const heartbeat = useEffectEvent(() => {
    if (canGoOn(session, new Date()) && session.strokes.length < MOST_STROKES) changeSession();
    else onTimeUp();
  });
  useEffect(() => {
    heartbeat();
    if (isPaused) return;
    const timer = setInterval(heartbeat, HEARTBEAT_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  const setPhase = useRef<(phase: Phase) => void>(undefined);
  const openCard = useEffectEvent(() => showOnLockScreen(session));
  useEffect(() => {
    const show = openCard();
    setPhase.current = show;
    return () => show('ended');
  }, []);
  useEffect(() => setPhase.current?.(isPaused ? 'paused' : 'live'), [isPaused]);

  const hand = useMirror((mirror) => mirror.hand);
  return useMemo(() => model && openPipeline(model, hand, addStroke), [model, hand]);
}
