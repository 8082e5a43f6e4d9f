/** The page behind an event's public link. It shows no contact, and children only as initials. */
import { formatMoney } from '@core/money';
import { counted } from '@core/text';
import { FORMAT_NAMES, kindOfEvent, levelRange, STATUS_NAMES, viewDraw } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Context } from '../../context';
import { writeDays } from '../../http/pageDates';
import { renderPublicPage } from '../../http/publicPage';
import { notesOf } from '../access';
import { entryNames } from '../naming';
import { drawOf, stateOf, type StoredEvent } from '../stored';
import DrawSections from './DrawSections';
import { EVENT_PAGE_CSS } from './styles';

function Facts({ event }: { event: StoredEvent }): ReactNode {
  const isOpen = event.status === 'open';
  const notes = event.pool === 'adult' && notesOf(event);
  const facts = compact([
    FORMAT_NAMES[event.format],
    levelRange(event),
    isOpen && (event.fee ? formatMoney(event.fee, 'en') : 'Free'),
    isOpen
      ? `${counted(event.places - event.entrantCount, 'place')} left`
      : counted(event.entrantCount, 'entrant'),
  ]);
  return (
    <div className="card">
      <p>
        <span className="tag">{event.isCutShort ? 'Ended early' : STATUS_NAMES[event.status]}</span>{' '}
        {facts.join(' · ')}
      </p>
      {notes && <p className="about">{notes}</p>}
      <p className="to-app">
        <a href={`/tournaments/${event.id}`}>{isOpen ? 'Enter on Letcord' : 'Open in Letcord'}</a>
      </p>
    </div>
  );
}

function EventPage({ event }: { event: StoredEvent }): ReactNode {
  const nameOf = entryNames(null, event);
  const draw = drawOf(event);
  const champions = event.entries.filter(({ isChampion }) => isChampion);
  const confirmed = event.entries.filter((entry) => stateOf(entry) === 'in');
  return (
    <>
      {champions.length > 0 && (
        <div className="card champion">
          <small>{champions.length > 1 ? 'Group winners' : 'Champion'}</small>
          {champions.map(({ id }) => nameOf(id)).join(', ')}
        </div>
      )}
      <Facts event={event} />
      {draw && <DrawSections view={viewDraw(draw, nameOf)} timeZone={event.timeZone} />}
      {!draw && confirmed.length > 0 && (
        <section>
          <h2>Entrants</h2>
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

function render({ settings }: Context, event: StoredEvent): string {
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

/** Drawn once for each state of an event, however many follow it. */
export function renderEventPage(ctx: Context, event: StoredEvent): string {
  const page = rendered.get(event) ?? render(ctx, event);
  rendered.set(event, page);
  return page;
}
