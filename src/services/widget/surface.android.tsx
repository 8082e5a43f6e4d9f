/** Android has no timeline: the cards are kept on the device, and an alarm wakes the app for the next. */
import { BRAND } from '@core/brand';
import type { JSX } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';
import BackgroundFetch from 'react-native-background-fetch';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '@/stores/persisted';
import { languageLoaded } from '../language/appLanguage';
import { NO_MATCH, WIDGET_NAME, type TimedCard, type WidgetCard } from './cards';

const kept = createStore<{ cards: TimedCard[] }>()(
  persist(() => ({ cards: [] as TimedCard[] }), { ...onDevice('widget'), skipHydration: true }),
);
const restored = kept.persist.rehydrate();

function draw({ label, headline, company, place, link }: WidgetCard): JSX.Element {
  const line = (text: string, fontSize: number, color: HexColor): JSX.Element => (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontSize, color, fontWeight: '600' }}
    />
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={[label, headline, company, place].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: 16,
        borderRadius: 16,
        backgroundColor: BRAND.court,
      }}
    >
      {line(label, 13, BRAND.mint)}
      {line(headline, 26, BRAND.ball)}
      {line(company, 14, BRAND.page)}
      {line(place, 12, BRAND.mint)}
    </FlexWidget>
  );
}

export async function redraw(): Promise<void> {
  // The system may call this with no app open.
  await Promise.all([restored, languageLoaded()]);
  const now = Date.now();
  const { cards } = kept.getState();
  const due = cards.findLast(({ from }) => from <= now)?.card ?? NO_MATCH;
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => draw(due) });

  const next = cards.find(({ from }) => from > now);
  if (!next) return;
  await BackgroundFetch.scheduleTask({
    // One name for each instant, since finishing a task drops any other of its name.
    taskId: `widget-${next.from}`,
    delay: next.from - now,
    forceAlarmManager: true,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}

export async function showCards(cards: TimedCard[]): Promise<void> {
  await restored;
  await kept.setState({ cards });
  await redraw();
}

registerWidgetTaskHandler(redraw);
