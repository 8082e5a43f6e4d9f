/** The page behind an event's public link. It shows no contact, and children only as initials. */
import { currentLanguage, currentLocale, t, type Language } from '@core/language';
import { formatMoney } from '@core/money';
import { FORMAT_NAMES, kindOfEvent, levelRange, STATUS_NAMES, viewDraw } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { writeDays } from '../../http/pageDates';
import { renderPublicPage } from '../../http/publicPage';
import { pageReader } from '../../visibility/text/limitText';
import { withReadableText, type ReadableEvent } from '../readText';
import { drawOf, stateOf, type StoredEvent } from '../stored';
import DrawSections from './DrawSections';
import { EVENT_PAGE_CSS } from './styles';

function Facts({ event }: { event: ReadableEvent }): ReactNode {
  const isOpen = event.status === 'open';
  const facts = compact([
    FORMAT_NAMES[event.format],
    levelRange(event),
    isOpen && (event.fee ? formatMoney(event.fee, currentLocale()) : t('fee::Free')),
    isOpen
      ? t('{count, plural, one {# place left} other {# places left}}', {
          count: event.places - event.entrantCount,
        })
      : t('{count, plural, one {# entrant} other {# entrants}}', { count: event.entrantCount }),
  ]);
  return (
    <div className="card">
      <p>
        <span className="tag">
          {event.isCutShort ? t('Ended early') : STATUS_NAMES[event.status]}
        </span>{' '}
        {facts.join(' · ')}
      </p>
      {event.about && <p className="about">{event.about}</p>}
      <p className="to-app">
        <a href={`/tournaments/${event.id}`}>
          {isOpen ? t('Enter on Letcord') : t('Open in Letcord')}
        </a>
      </p>
    </div>
  );
}

function EventPage({ event }: { event: ReadableEvent }): ReactNode {
  const { nameOf } = event;
  const draw = drawOf(event);
  const champions = event.entries.filter(({ isChampion }) => isChampion);
  const confirmed = event.entries.filter((entry) => stateOf(entry) === 'in');
  return (
    <>
      {champions.length > 0 && (
        <div className="card champion">
          <small>{champions.length > 1 ? t('Group winners') : t('Champion')}</small>
          {champions.map(({ id }) => nameOf(id)).join(', ')}
        </div>
      )}
      <Facts event={event} />
      {draw && <DrawSections view={viewDraw(draw, nameOf)} timeZone={event.timeZone} />}
      {!draw && confirmed.length > 0 && (
        <section>
          <h2>{t('Entrants')}</h2>
          <ul className="grid">
            {confirmed.map(({ id }) => (
              <li key={id}>{nameOf(id)}</li>
            ))}
          </ul>
        </section>
      )}
    </>
  );
}

function hoursOf({ startTime: start, endTime: end }: ReadableEvent): string {
  if (start && end) return t('from {start} to {end}', { start, end });
  if (start) return t('from {start}', { start });
  return end && t('to {end}', { end });
}

function render({ settings }: Context, event: ReadableEvent): string {
  return renderPublicPage({
    title: event.name,
    description: compact([
      kindOfEvent(event),
      writeDays(event.startDay, event.endDay),
      hoursOf(event),
      `${event.venue}, ${event.cityName}`,
    ]).join(' · '),
    imageUrl: `${settings.PUBLIC_URL}/icons/512.png`,
    css: EVENT_PAGE_CSS,
    content: <EventPage event={event} />,
  });
}

const rendered = new WeakMap<StoredEvent, Partial<Record<Language, string>>>();

/** For those without a sign-in it is drawn once for each language and state of an event, however many follow it. */
export async function renderEventPage(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
): Promise<string> {
  const language = currentLanguage();
  const cached = !viewer && rendered.get(event)?.[language];
  if (cached) return cached;
  const reader = pageReader(viewer, event.pool, event.country);
  const page = render(ctx, await withReadableText(ctx, null, event, reader));
  if (!viewer) rendered.set(event, { ...rendered.get(event), [language]: page });
  return page;
}
