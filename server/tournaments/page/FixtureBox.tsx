import { SIDES } from '@core/scoring';
import { dayIn, timeIn } from '@core/time';
import { endingNote, groupName, type FixtureView } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { writeDay } from '../../http/pageDates';

interface Props {
  fixture: FixtureView;
  timeZone: string;
  namesGroup?: boolean;
}

export default function FixtureBox({ fixture, timeZone, namesGroup }: Props): ReactNode {
  const { score, startsAt, court, group, resultText } = fixture;
  const start = startsAt && !resultText ? new Date(startsAt) : null;
  const notes = compact([
    namesGroup && group !== null && groupName(group),
    start && `${writeDay(dayIn(timeZone, start))}, ${timeIn(timeZone, start)}`,
    !resultText && fixture.plannedOn && writeDay(fixture.plannedOn),
    !resultText && court,
    endingNote(fixture),
  ]);
  return (
    <div className="match">
      {SIDES.map((side) => {
        const { id, name, hasWon } = fixture[side];
        const Line = hasWon ? 'strong' : 'p';
        return (
          <Line key={side} className={id ? undefined : 'faint'}>
            <span>{name}</span>
            {score?.sets.map((set, at) => (
              <span key={at}>{set[side]}</span>
            ))}
          </Line>
        );
      })}
      {notes.length > 0 && <small>{notes.join(' · ')}</small>}
    </div>
  );
}
