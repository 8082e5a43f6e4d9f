/** The count so far, why it may be short, and the last minute stroke by stroke. */
import type { MirrorSession } from '@core/api/mirror';
import { t } from '@core/language';
import type { Trouble } from '@core/mirror/trouble';
import type { ReactNode } from 'react';
import { Panel } from '@/components/common';
import { useNow } from '@/hooks/useNow';
import { formatDuration, STROKE_NAMES } from '@/services/mirror/formatSession';
import StrokeTimeline from '../StrokeTimeline';
import StrokeTotal from '../StrokeTotal';
import TroubleBanner from './TroubleBanner';

interface Props {
  session: MirrorSession;
  trouble: Trouble | null;
}

const TICK_MS = 1000;
const SHOWN_MS = 60_000;

export default function LiveTally({ session: { startedAt, strokes }, trouble }: Props): ReactNode {
  const elapsed = Math.max(0, +useNow(TICK_MS) - Date.parse(startedAt));
  const latest = strokes.at(-1);
  return (
    <>
      <StrokeTotal
        count={strokes.length}
        detail={formatDuration(elapsed)}
        tag={latest && STROKE_NAMES[latest.type]}
      />
      {trouble && <TroubleBanner trouble={trouble} />}
      <Panel>
        <StrokeTimeline
          strokes={strokes}
          from={elapsed - SHOWN_MS}
          to={elapsed}
          ends={[t('A minute ago'), t('Now')]}
        />
      </Panel>
    </>
  );
}
