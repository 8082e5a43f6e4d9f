import { openPipeline, type Pipeline } from '@core/mirror/pipeline';
import type { PoseModel } from '@core/mirror/pose/readPose';
import { canGoOn, MOST_STROKES } from '@core/mirror/session';
import type { Trouble } from '@core/mirror/trouble';
import { warningPace } from '@core/mirror/warningPace';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { showOnLockScreen } from '@/services/mirror/onLockScreen';
import { addStroke, addTrouble, changeSession } from '@/services/mirror/runningSession';
import { TROUBLE_WARNINGS } from '@/services/mirror/troubleTexts';
import { say } from '@/services/mirror/voice';
import { useMirror, type RunningSession } from '@/stores/mirror';

const HEARTBEAT_MS = 10_000;
const TROUBLE_CHECK_MS = 500;

interface Options {
  session: RunningSession;
  model: PoseModel | null;
  isPaused: boolean;
  onTimeUp: () => void;
}

interface Live {
  pipeline: Pipeline | null;
  trouble: Trouble | null;
}

/** Feeds strokes into the session, keeps it alive, shows it on the lock screen and says its warnings. */
export function useLiveSession({ session, model, isPaused, onTimeUp }: Options): Live {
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

  const hand = useMirror((mirror) => mirror.hand);
  const pipeline = useMemo(
    () => model && openPipeline(model, hand, addStroke, addTrouble),
    [model, hand],
  );

  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [isWarningDue] = useState(warningPace);
  useEffect(() => {
    if (isPaused || !pipeline) return;
    pipeline.start(Date.now());
    const timer = setInterval(() => {
      const now = Date.now();
      const found = pipeline.troubleAt(now);
      setTrouble(found);
      if (isWarningDue(found, now)) say(TROUBLE_WARNINGS[found!].spoken);
    }, TROUBLE_CHECK_MS);
    return () => {
      clearInterval(timer);
      setTrouble(null);
    };
  }, [isPaused, pipeline, isWarningDue]);

  const setPhase = useRef<ReturnType<typeof showOnLockScreen>>(undefined);
  const openCard = useEffectEvent(() => showOnLockScreen(session));
  useEffect(() => {
    const show = openCard();
    setPhase.current = show;
    return () => show('ended');
  }, []);
  useEffect(() => setPhase.current?.(isPaused ? 'paused' : 'live', trouble), [isPaused, trouble]);

  return { pipeline, trouble };
}
