/** The system takes a whole timeline, and moves along it by itself. */
import { BRAND } from '@core/brand';
import { Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { JSX } from 'react';
import { WIDGET_NAME, type TimedCard, type WidgetCard } from './cards';

/** Empty until the app has first been opened, and until then no language is known. */
type Props = { card?: WidgetCard; brand?: typeof BRAND };

// This function is run by the system, outside the app, and can use only its props.
function NextMatchWidget({ card, brand }: Props): JSX.Element {
  'widget';
  if (!card || !brand) return <Text>Letcord</Text>;
  const line = (text: string, size: number, color: string): JSX.Element => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[containerBackground(brand.court, 'widget'), widgetURL(card.link)]}
    >
      <Image systemName="tennisball.fill" color={brand.ball} />
      <Spacer />
      {line(card.label, 13, brand.mint)}
      {line(card.headline, 26, brand.ball)}
      {line(card.company, 14, brand.page)}
      {line(card.place, 12, brand.mint)}
    </VStack>
  );
}

const widget = createWidget<Props>(WIDGET_NAME, NextMatchWidget);

export async function showCards(cards: TimedCard[]): Promise<void> {
  widget.updateTimeline(
    cards.map(({ from, card }) => ({ date: new Date(from), props: { card, brand: BRAND } })),
  );
}

export async function redraw(): Promise<void> {
  widget.reload();
}
