import { t } from '@core/language';
import type { ReactNode } from 'react';
import CategorySection from './CategorySection';
import FixtureSection from './FixtureSection';
import NameSearch from './NameSearch';
import OrderTables from './OrderTables';
import { fixturesNaming, listFixtures, nowAndNext, type ShownCategory } from './timetable';

interface Props {
  categories: ShownCategory[];
  time: Date;
  /** With it, the page shows only the matches of those so named. */
  name?: string;
}

export default function EventPage({ categories, time, name }: Props): ReactNode {
  const { timeZone, orderOfPlay, publicSlug } = categories[0].event;
  const fixtures = listFixtures(categories);
  if (name) {
    const found = fixturesNaming(fixtures, name);
    return (
      <>
        <NameSearch name={name} />
        <FixtureSection title={t('Matches')} fixtures={found} timeZone={timeZone} />
        {found.length === 0 && <p>{t('No match has that name. Try a part of it.')}</p>}
        <nav className="on-screen">
          <a href={`/t/${publicSlug}`}>{t('See the event')}</a>
        </nav>
      </>
    );
  }

  const { now, next } = nowAndNext(fixtures, time, orderOfPlay?.matchMinutes);
  const areNamed = categories.length > 1;
  const isOver = categories.every(({ event }) => event.status === 'finished');
  const orderTables = orderOfPlay && <OrderTables fixtures={fixtures} timeZone={timeZone} />;
  return (
    <>
      {fixtures.length > 0 && <NameSearch />}
      {areNamed && (
        <nav className="on-screen">
          {categories.map(({ event }) => (
            <a key={event.id} href={`#${event.id}`}>
              {event.categoryName}
            </a>
          ))}
        </nav>
      )}
      <div className="now-and-next">
        <FixtureSection title={t('Now on court')} fixtures={now} timeZone={timeZone} />
        <FixtureSection title={t('Next on court')} fixtures={next} timeZone={timeZone} />
      </div>
      {!isOver && orderTables}
      {categories.map((category) => (
        <CategorySection key={category.event.id} {...category} isNamed={areNamed} />
      ))}
      {isOver && orderTables}
    </>
  );
}
