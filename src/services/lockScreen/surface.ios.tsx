/** A Live Activity. Its small banner is what a paired watch shows. */
import { BRAND } from '@core/brand';
import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivity, type LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { LockScreenSurface, WordedCard } from './types';

type Props = WordedCard & { brand: typeof BRAND };

// This function is run by the system, outside the app, and can use only its props.
function MirrorActivity({
  status,
  headline,
  detail,
  strokeCount,
  phase,
  brand,
}: Props): LiveActivityLayout {
  'widget';
  const line = (text: string, size: number, color: string): ReactNode => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color)]}>{text}</Text>
  );
  const card = (scale: number): ReactNode => (
    <VStack
      spacing={2}
      modifiers={[padding({ all: 14 * scale }), activityBackgroundTint(brand.court)]}
    >
      {line(status, 13, brand.mint)}
      {line(headline, 30 * scale, brand.ball)}
      {line(detail, 13, brand.page)}
    </VStack>
  );
  const symbol = (
    <Image systemName={phase === 'paused' ? 'pause.fill' : 'tennisball.fill'} color={brand.ball} />
  );
  const count = line(String(strokeCount), 15, brand.ball);
  return {
    banner: card(1),
    bannerSmall: card(0.6),
    expandedBottom: card(0.8),
    compactLeading: symbol,
    compactTrailing: count,
    minimal: count,
  };
}

const activities = createLiveActivity<Props>('CourtMirror', MirrorActivity);

export function openSurface(): LockScreenSurface {
  let activity: LiveActivity<Props> | undefined;
  return async (card) => {
    const props = { ...card, brand: BRAND };
    if (!activity) {
      // One may be left from a session that crashed.
      await Promise.all(activities.getInstances().map((left) => left.end('immediate')));
      activity = activities.start(props);
    }
    await (card.phase === 'ended' ? activity.end('default', props) : activity.update(props));
  };
}
