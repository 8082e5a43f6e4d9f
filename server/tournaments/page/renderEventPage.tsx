/** The page behind an event's public link. It shows no contact, and children only as initials. */
import { t } from '@core/language';
import { oncePerObject } from '@core/oncePerObject';
import { kindOfEvent } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { writeDays } from '../../http/pageDates';
import { renderPublicPage } from '../../http/publicPage';
import type { ReadableEvent } from '../readText';
import type { StoredEvent } from '../stored';
import EventPage from './EventPage';
import { shownCategories } from './shownCategories';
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

const plainPageOf = oncePerObject((categories: ShownCategory[], ctx: Context) =>
  render(ctx, categories, {}),
);

export async function renderEventPage(
  ctx: Context,
  viewer: Viewer | null,
  first: StoredEvent,
  query: Query,
): Promise<string> {
  const categories = await shownCategories(ctx, viewer, first);
  return query.name || query.refresh
    ? render(ctx, categories, query)
    : plainPageOf(categories, ctx);
}
