import { isSuperTieBreak, SIDES } from '@core/scoring';
import { dayIn, timeIn } from '@core/time';
import { endingNote, type FixtureView } from '@core/tournament';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { writeDay } from '../../http/pageDates';

interface Props {
  fixture: FixtureView;
  /** Without it, the court and time are left out. */
  timeZone?: string;
  caption?: string;
}

function bookingNotes(
  { startsAt, plannedOn, court }: FixtureView,
  timeZone: string,
): (string | null)[] {
  const start = startsAt && `${writeDay(dayIn(timeZone, startsAt))}, ${timeIn(timeZone, startsAt)}`;
  return [start, plannedOn && writeDay(plannedOn), court];
}

export default function FixtureBox({ fixture, timeZone, caption }: Props): ReactNode {
  const { score, resultText } = fixture;
  const booking = timeZone && !resultText ? compact(bookingNotes(fixture, timeZone)) : [];
  const notes = compact([caption, endingNote(fixture)]);
  return (
    <div className="match">
      {SIDES.map((side) => {
        const { id, name, hasWon } = fixture[side];
        const Line = hasWon ? 'strong' : 'p';
        return (
          <Line key={side} className={id ? undefined : 'faint'}>
            <span>{name}</span>
            {score?.sets.map((set, at) => (
              <span key={at} className={isSuperTieBreak(set) ? 'tie-break' : undefined}>
                {isSuperTieBreak(set) ? ` [${set[side]}]` : ` ${set[side]}`}
              </span>
            ))}
          </Line>
        );
      })}
      {booking.length > 0 && <b>{booking.join(' · ')}</b>}
      {notes.length > 0 && <small>{notes.join(' · ')}</small>}
    </div>
  );
}
