/** A Live Activity. Its small banner is what a paired watch shows. */
import { BRAND } from '@core/brand';
import { t } from '@core/language';
import { LONGEST_BREAK_MS } from '@core/mirror/session';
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
import type { LockScreenSurface, WordedCard } from './types';

type Props = WordedCard & { brand: typeof BRAND; staleStatus: string };

// This function is run by the system, outside the app, and can use only its props.
function MirrorActivity(
  { status, staleStatus, headline, detail, strokeCount, phase, brand }: Props,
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

/** A killed app can't take its card down, so each card says when it stops being true. */
const FRESH_MS = { live: 2 * 60_000, paused: LONGEST_BREAK_MS };

export async function clearSurface(): Promise<void> {
  await Promise.all(activities.getInstances().map((left) => left.end('immediate')));
}

export function openSurface(): LockScreenSurface {
  let activity: LiveActivity<Props> | undefined;
  return async (card) => {
    const props = { ...card, brand: BRAND, staleStatus: t('Session stopped') };
    activity ??= activities.start(props);
    if (card.phase === 'ended') await activity.end('default', props);
    else await activity.update(props, new Date(Date.now() + FRESH_MS[card.phase]));
  };
}
