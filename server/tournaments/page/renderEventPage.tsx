/** The page behind an event's public link. It shows no contact, and children only as initials. */
import { currentLanguage, t, type Language } from '@core/language';
import { kindOfEvent, viewDraw } from '@core/tournament';
import { minuteOf } from '@core/tournament/order';
import { compact } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { writeDays } from '../../http/pageDates';
import { renderPublicPage } from '../../http/publicPage';
import { pageReader } from '../../visibility/text/limitText';
import { readCategories } from '../categories/read';
import { withReadableText, type ReadableEvent } from '../readText';
import { drawOf, type StoredEvent } from '../stored';
import EventPage from './EventPage';
import { EVENT_PAGE_CSS } from './styles';
import type { ShownCategory } from './timetable';

interface Query {
  name?: string;
  refresh?: string;
}

const REFRESH_SECONDS = 60;

function hoursOf({ startTime: start, endTime: end }: ReadableEvent): string {
  if (start && end) return t('from {start} to {end}', { start, end });
  if (start) return t('from {start}', { start });
  return end && t('to {end}', { end });
}

function render(
  { settings, now }: Context,
  categories: ShownCategory[],
  { name = '', refresh }: Query,
): string {
  // The heading is written for a youth if any category is theirs.
  const { event } = categories.find((shown) => shown.event.pool === 'youth') ?? categories[0];
  const refreshes =
    refresh !== 'off' && categories.some((shown) => shown.event.status === 'running');
  return renderPublicPage({
    title: event.name,
    description: compact([
      categories.length === 1 && kindOfEvent(event),
      writeDays(event.startDay, event.endDay),
      hoursOf(event),
      `${event.venue}, ${event.town.name}`,
    ]).join(' · '),
    imageUrl: `${settings.PUBLIC_URL}/icons/512.png`,
    css: EVENT_PAGE_CSS,
    refreshSeconds: refreshes ? REFRESH_SECONDS : undefined,
    content: (
      <>
        <EventPage categories={categories} time={now} name={name} />
        {refreshes && (
          <p className="on-screen">
            {t('This page refreshes every minute.')}{' '}
            <a href={`?${new URLSearchParams({ name, refresh: 'off' })}`}>{t('Stop refreshing')}</a>
          </p>
        )}
      </>
    ),
  });
}

const rendered = new WeakMap<
  StoredEvent,
  Partial<Record<Language, { state: string; page: string }>>
>();

/** For those without a sign-in it is drawn once for each language, minute and state of an event, however many follow it. */
export async function renderEventPage(
  ctx: Context,
  viewer: Viewer | null,
  first: StoredEvent,
  query: Query,
): Promise<string> {
  const stored = await readCategories(ctx, first);
  const language = currentLanguage();
  const state = [Math.floor(minuteOf(ctx.now)), ...stored.map(({ stamp }) => stamp)].join();
  const isShared = !viewer && !query.name && !query.refresh;
  const cached = rendered.get(first)?.[language];
  if (isShared && cached?.state === state) return cached.page;

  const categories: ShownCategory[] = [];
  for (const category of stored) {
    if (viewer?.pool === 'youth' && category.pool === 'adult') continue;
    const reader = pageReader(viewer, category.pool, category.country);
    const event = await withReadableText(ctx, null, category, reader);
    const draw = drawOf(event);
    categories.push({ event, view: draw && viewDraw(draw, event.nameOf) });
  }
  const page = render(ctx, categories, query);
  if (isShared) rendered.set(first, { ...rendered.get(first), [language]: { state, page } });
  return page;
}
