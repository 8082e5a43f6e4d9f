import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import FixtureBox from './FixtureBox';
import type { ListedFixture } from './timetable';

interface Props {
  title: string;
  fixtures: ListedFixture[];
  timeZone: string;
}

export const captionOf = ({ categoryName, name }: ListedFixture): string =>
  compact([categoryName, name]).join(' · ');

export default function FixtureSection({ title, fixtures, timeZone }: Props): ReactNode {
  if (fixtures.length === 0) return null;
  return (
    <section className="listed">
      <h2>{title}</h2>
      <div className="grid">
        {fixtures.map((fixture) => (
          <FixtureBox
            key={fixture.key}
            fixture={fixture}
            timeZone={timeZone}
            caption={captionOf(fixture)}
          />
        ))}
      </div>
    </section>
  );
}
