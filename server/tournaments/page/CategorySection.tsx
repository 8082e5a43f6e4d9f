import { currentLocale, t } from '@core/language';
import { formatMoney } from '@core/money';
import { FORMAT_NAMES, levelRange, STATUS_NAMES } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ReadableEvent } from '../readText';
import { stateOf } from '../stored';
import DrawSections from './DrawSections';
import type { ShownCategory } from './timetable';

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
      <p className="on-screen">
        <a href={`/tournaments/${event.id}`}>
          {isOpen ? t('Enter on Letcord') : t('Open in Letcord')}
        </a>
      </p>
    </div>
  );
}

export default function CategorySection({
  event,
  view,
  isNamed,
}: ShownCategory & { isNamed: boolean }): ReactNode {
  const { nameOf } = event;
  const champions = event.entries.filter(({ isChampion }) => isChampion);
  const confirmed = event.entries.filter((entry) => stateOf(entry) === 'in');
  return (
    <section id={event.id} className="category">
      {isNamed && <h2>{event.categoryName}</h2>}
      {champions.length > 0 && (
        <div className="card champion">
          <small>{champions.length > 1 ? t('Group winners') : t('Champion')}</small>
          {champions.map(({ id }) => nameOf(id)).join(', ')}
        </div>
      )}
      <Facts event={event} />
      {view && <DrawSections view={view} timeZone={event.timeZone} />}
      {!view && confirmed.length > 0 && (
        <section>
          <h2>{t('Entrants')}</h2>
          <ul className="grid">
            {confirmed.map(({ id }) => (
              <li key={id}>{nameOf(id)}</li>
            ))}
          </ul>
        </section>
      )}
    </section>
  );
}
