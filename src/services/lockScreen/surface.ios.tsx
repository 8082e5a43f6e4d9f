/** A Live Activity. Its small banner is what a paired watch shows. */
import { BRAND } from '@core/brand';
import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { ReactNode } from 'react';
import type { CardSettings, LockScreenCard, LockScreenSurface } from './types';

type Props = LockScreenCard & { brand: typeof BRAND; staleStatus: string };

// This function is run by the system, outside the app, and can use only its props.
function CardActivity(
  { status, staleStatus, headline, detail, figure, phase, brand }: Props,
  { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const line = (text: string, size: number, color: string): ReactNode => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color)]}>{text}</Text>
  );
  const card = (scale: number): ReactNode => (
    <VStack
      spacing={2}
      modifiers={[padding({ all: 14 * scale }), activityBackgroundTint(brand.court)]}
    >
      {line(isStale ? staleStatus : status, 13, brand.mint)}
      {line(headline, 30 * scale, brand.ball)}
      {line(detail, 13, brand.page)}
    </VStack>
  );
  const symbol = (
    <Image
      systemName={phase === 'paused' || isStale ? 'pause.fill' : 'tennisball.fill'}
      color={brand.ball}
    />
  );
  const brief = line(figure, 15, brand.ball);
  return {
    banner: card(1),
    bannerSmall: card(0.6),
    expandedBottom: card(0.8),
    compactLeading: symbol,
    compactTrailing: brief,
    minimal: brief,
  };
}

const activities = createLiveActivity<Props>('LockScreenCard', CardActivity);

export async function clearSurface(): Promise<void> {
  await Promise.all(activities.getInstances().map((left) => left.end('immediate')));
}

export function openSurface({ freshMs, staleStatus }: CardSettings): LockScreenSurface {
  let activity: LiveActivity<Props> | undefined;
  return async (card) => {
    if (card.phase === 'removed') return activity?.end('immediate');
    const props = { ...card, brand: BRAND, staleStatus };
    activity ??= activities.start(props);
    if (card.phase === 'ended') await activity.end('default', props);
    else await activity.update(props, new Date(Date.now() + freshMs[card.phase]));
  };
}
