/** A table of courts by time for each day. Printed, each starts a sheet. */
import { t } from '@core/language';
import { dayIn, timeIn } from '@core/time';
import { instantOfMinute } from '@core/tournament/order';
import { groupBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { writeDay } from '../../http/pageDates';
import FixtureBox from './FixtureBox';
import { captionOf } from './FixtureSection';
import { byCourtName, type ListedFixture } from './timetable';

interface Props {
  fixtures: ListedFixture[];
  timeZone: string;
}

function DayTable({ fixtures, timeZone }: Props): ReactNode {
  const courts = uniq(fixtures.map(({ court }) => court)).sort(byCourtName);
  const rows = groupBy(fixtures, ({ start }) => timeIn(timeZone, instantOfMinute(start)));
  return (
    <table>
      <thead>
        <tr>
          <th>{t('Time')}</th>
          {courts.map((court) => (
            <th key={court}>{court || t('Court')}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {Object.entries(rows).map(([time, starting]) => (
          <tr key={time}>
            <th scope="row">{time}</th>
            {courts.map((court) => (
              <td key={court}>
                {starting
                  .filter((fixture) => fixture.court === court)
                  .map((fixture) => (
                    <FixtureBox key={fixture.key} fixture={fixture} caption={captionOf(fixture)} />
                  ))}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export default function OrderTables({ fixtures, timeZone }: Props): ReactNode {
  const timed = fixtures.filter(({ startsAt, state }) => startsAt && state !== 'conceded');
  const days = groupBy(timed, ({ start }) => dayIn(timeZone, instantOfMinute(start)));
  return Object.entries(days).map(([day, ofDay]) => {
    const title = `${t('Order of play')} · ${writeDay(day)}`;
    return (
      <section key={day} className="order">
        <h2>{title}</h2>
        <div tabIndex={0} role="group" aria-label={title}>
          <DayTable fixtures={ofDay} timeZone={timeZone} />
        </div>
      </section>
    );
  });
}
