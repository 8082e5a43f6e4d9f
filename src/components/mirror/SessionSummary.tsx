import type { MirrorSession } from '@core/api/mirror';
import { t } from '@core/language';
import { durationMs } from '@core/mirror/session';
import { countByType, longestRally, STROKE_TYPES } from '@core/mirror/strokes';
import { lastingTroubles } from '@core/mirror/trouble';
import type { ReactNode } from 'react';
import { Callout, Column, Meter, Panel, Row, StatTiles, AppText } from '@/components/common';
import { useAccount } from '@/hooks';
import { dotted, formatTime, formatWhen } from '@/services/format';
import { formatDuration, STROKE_NAMES } from '@/services/mirror/formatSession';
import { formatTrouble } from '@/services/mirror/troubleTexts';
import StrokeTimeline from './StrokeTimeline';
import StrokeTotal from './StrokeTotal';

interface Props {
  session: MirrorSession;
}

export default function SessionSummary({ session }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const { startedAt, endedAt, strokes, hadMicrophone, micGaps } = session;
  const counts = countByType(strokes);
  const troubles = lastingTroubles(session);
  return (
    <>
      <StrokeTotal count={strokes.length} detail={formatWhen(startedAt, timeZone)} />
      {troubles.map(([trouble, ms]) => (
        <Callout key={trouble} tone="caution" text={formatTrouble(trouble, ms)} />
      ))}
      <StatTiles
        stats={[
          { value: formatDuration(durationMs(session)), label: t('Duration') },
          { value: longestRally(strokes), label: t('Longest rally') },
          hadMicrophone
            ? { value: micGaps, label: t('Mic gaps') }
            : { value: t('microphone::Off'), label: t('Mic') },
        ]}
      />
      {strokes.length === 0 && troubles.length === 0 && (
        <Callout
          text={t(
            'No strokes were seen. Next time, check that the picture shows you from behind, head to toe, and says “Following you”.',
          )}
        />
      )}
      <Panel title={t('Strokes by type')}>
        {STROKE_TYPES.map((type) => {
          const share = counts[type] / Math.max(1, strokes.length);
          return (
            <Column key={type} gap="xs">
              <Row>
                <AppText grow>{STROKE_NAMES[type]}</AppText>
                <AppText variant="labelLarge">
                  {dotted(String(counts[type]), `${Math.round(100 * share)}%`)}
                </AppText>
              </Row>
              <Meter label={STROKE_NAMES[type]} share={share} />
            </Column>
          );
        })}
      </Panel>
      <Panel title={t('Timeline')}>
        <StrokeTimeline
          strokes={strokes}
          from={0}
          to={durationMs(session)}
          ends={[formatTime(startedAt, timeZone), formatTime(endedAt, timeZone)]}
        />
      </Panel>
      <AppText tone="muted">
        {t('A rally counts your own strokes, and a smash counts as a serve.')}
      </AppText>
      {micGaps > 0 && (
        <AppText tone="muted">
          {t('The camera kept counting while the microphone was out.')}
        </AppText>
      )}
    </>
  );
}
