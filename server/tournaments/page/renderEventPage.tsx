/** The page behind an event's public link. It shows no contact, and children only as initials. */
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { counted } from '@core/text';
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
    isOpen && (event.fee ? formatMoney(event.fee, 'en') : t('Free')),
    isOpen
      ? `${counted(event.places - event.entrantCount, 'place')} left`
      : counted(event.entrantCount, 'entrant'),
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

function render({ settings }: Context, event: ReadableEvent): string {
  const { startTime, endTime } = event;
  return renderPublicPage({
    title: event.name,
    description: compact([
      kindOfEvent(event),
      writeDays(event.startDay, event.endDay),
      compact([startTime && `from ${startTime}`, endTime && `to ${endTime}`]).join(' '),
      `${event.venue}, ${event.cityName}`,
    ]).join(' · '),
    imageUrl: `${settings.PUBLIC_URL}/icons/512.png`,
    css: EVENT_PAGE_CSS,
    content: <EventPage event={event} />,
  });
}

const rendered = new WeakMap<StoredEvent, string>();

/** For those without a sign-in it is drawn once for each state of an event, however many follow it. */
export async function renderEventPage(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
): Promise<string> {
  const kept = !viewer && rendered.get(event);
  if (kept) return kept;
  const reader = pageReader(viewer, event.pool, event.country);
  const page = render(ctx, await withReadableText(ctx, null, event, reader));
  if (!viewer) rendered.set(event, page);
  return page;
}
