/** The event's dates, hours and venue. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { daysAfter } from '@core/time';
import { formatOf } from '@core/tournament';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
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
    <Panel title={t('When and where')}>
      <WhenField
        label={t('First day')}
        mode="date"
        value={startDay}
        error={errors.startDay?.message}
        hint={existing?.draw ? t('Unplayed rounds and matches move with it.') : undefined}
        onChange={moveStart}
      />
      <WhenField
        label={t('Last day')}
        mode="date"
        min={startDay || undefined}
        value={endDay}
        error={errors.endDay?.message}
        hint={
          formatOf(value).roundDay && !existing?.draw
            ? t('The draw moves it on if the rounds need longer.')
            : undefined
        }
        onChange={(day) => change({ endDay: day })}
      />
      <WhenField
        label={t('Starts at (optional)')}
        mode="time"
        value={startTime}
        onChange={(time) => change({ startTime: time })}
      />
      <WhenField
        label={t('Ends at (optional)')}
        mode="time"
        value={endTime}
        error={errors.endTime?.message}
        onChange={(time) => change({ endTime: time })}
      />
      <TextField
        label={t('Venue')}
        value={value.venue}
        error={errors.venue?.message ?? errors.courtId?.message}
        onChangeText={(venue) => change({ venue, courtId: null })}
      />
      <Row wrap>
        <ChoiceChip
          icon={mapMarker}
          label={t('Pick a listed court')}
          onPress={() => setPicking(true)}
        />
        {startTime + endTime !== '' && (
          <ChoiceChip
            label={t('Clear the times')}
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
