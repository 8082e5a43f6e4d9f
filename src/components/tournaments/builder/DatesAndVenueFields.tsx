/** The event's dates, hours and venue. */
import type { Tournament } from '@core/api/tournamentShapes';
import { daysAfter } from '@core/time';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { ChoiceChip, Panel, Row, TextField, WhenField } from '../../common';
import CourtPicker from '../../courts/CourtPicker';
import type { FieldProps } from './fieldProps';

export default function DatesAndVenueFields({
  form,
  value,
  change,
  existing,
}: FieldProps & { existing?: Tournament }): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const { errors } = form.formState;
  const { startDay, endDay, startTime, endTime } = value;

  function moveStart(day: string): void {
    if (existing && day) {
      const length = differenceInCalendarDays(
        parseISO(existing.endDay),
        parseISO(existing.startDay),
      );
      change({ startDay: day, endDay: daysAfter(day, length) });
    } else change({ startDay: day, ...((endDay === startDay || endDay < day) && { endDay: day }) });
  }

  return (
    <Panel title="When and where">
      <WhenField
        label="First day"
        mode="date"
        value={startDay}
        error={errors.startDay?.message}
        hint={existing?.draw ? 'Unplayed rounds and matches move with it.' : undefined}
        onChange={moveStart}
      />
      <WhenField
        label="Last day"
        mode="date"
        min={startDay || undefined}
        value={endDay}
        error={errors.endDay?.message}
        hint={
          value.format === 'league' && !existing?.draw
            ? 'The draw moves it on if the rounds need longer.'
            : undefined
        }
        onChange={(day) => change({ endDay: day })}
      />
      <WhenField
        label="Starts at (optional)"
        mode="time"
        value={startTime}
        onChange={(time) => change({ startTime: time })}
      />
      <WhenField
        label="Ends at (optional)"
        mode="time"
        value={endTime}
        error={errors.endTime?.message}
        onChange={(time) => change({ endTime: time })}
      />
      <TextField
        label="Venue"
        value={value.venue}
        error={errors.venue?.message ?? errors.courtId?.message}
        onChangeText={(venue) => change({ venue, courtId: null })}
      />
      <Row wrap>
        <ChoiceChip icon={mapMarker} label="Pick a listed court" onPress={() => setPicking(true)} />
        {startTime + endTime !== '' && (
          <ChoiceChip
            label="Clear the times"
            onPress={() => change({ startTime: '', endTime: '' })}
          />
        )}
      </Row>
      <CourtPicker
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        sport={value.sport}
        cityId={existing?.cityId}
        onPick={(court) =>
          change({ courtId: court?.id ?? null, venue: court?.name ?? value.venue })
        }
      />
    </Panel>
  );
}
