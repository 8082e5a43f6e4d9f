/** The day, time and court of a match, for any form that holds them. */
import { courtsApi } from '@core/api/courts';
import type { MatchCity } from '@core/api/invites';
import { courtSportRefusal, FURTHEST_DAYS_AHEAD } from '@core/invites';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import { dayIn, daysAfter, wallTimeIn } from '@core/time';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAccount, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { FieldBox, FieldMessage, Row, WhenField } from '../../common';
import CourtPicker from '../../courts/CourtPicker';
import DayForecast from '../../courts/DayForecast';
import ClashWarning, { type OwnMatch } from '../ClashWarning';
import { instantOf, wallTime, type WhenAndWhere } from './drafts';
import SuggestedTimes from './SuggestedTimes';

interface Props {
  city: MatchCity;
  sport: Sport;
  /** The others, whose usual times the suggestions fit. */
  playerIds: string[];
  /** The invite or fixture that is being given a time. */
  match?: OwnMatch;
}

export default function WhenAndWhereFields({ city, sport, playerIds, match }: Props): ReactNode {
  const isAbroad = useAccount().city.timeZone !== city.timeZone;
  const today = dayIn(city.timeZone, useNow());
  const [isPicking, setPicking] = useState(false);
  const { value: court, onChange: setCourt } = useController<WhenAndWhere, 'court'>({
    name: 'court',
  }).field;
  const {
    field: { value: wall, onChange: setWall },
    formState: { errors },
  } = useController<WhenAndWhere, 'startsAt'>({ name: 'startsAt' });
  const listing = useServerData(
    courtsApi.get,
    { params: { id: court?.id ?? '' } },
    { enabled: court !== null && court.isListed !== false },
  ).data;
  const startsAt = wallTime.safeParse(wall).success ? instantOf(wall, city.timeZone) : undefined;

  return (
    <>
      <SuggestedTimes
        playerIds={playerIds}
        city={city}
        value={startsAt}
        onPick={(instant) => setWall(wallTimeIn(city.timeZone, instant))}
      />
      <View>
        <Row wrap style={styles.when}>
          <View style={styles.day}>
            <WhenField
              label={t('Day')}
              mode="date"
              min={today}
              max={daysAfter(today, FURTHEST_DAYS_AHEAD - 1)}
              value={wall.day}
              onChange={(day) => setWall({ ...wall, day })}
              error={errors.startsAt?.day?.message}
            />
          </View>
          <View style={styles.time}>
            <WhenField
              label={t('Time')}
              mode="time"
              value={wall.time}
              onChange={(time) => setWall({ ...wall, time })}
              error={errors.startsAt?.time?.message}
            />
          </View>
        </Row>
        <FieldMessage
          error={errors.startsAt?.message}
          hint={isAbroad ? t('This is the time in {city}.', { city: city.name }) : undefined}
        />
      </View>
      {startsAt && <ClashWarning startsAt={startsAt} match={match} />}
      <FieldBox
        label={t('Court (optional)')}
        text={court?.name}
        icon={mapMarker}
        error={listing && courtSportRefusal(listing, sport)?.reason}
        onPress={() => setPicking(true)}
      />
      {listing && <DayForecast courtId={listing.id} day={wall.day} />}
      <CourtPicker
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        onPick={setCourt}
        onNamePlace={(place) => setCourt({ ...place, isListed: false })}
        sport={sport}
        cityId={city.id}
      />
    </>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  day: { flexGrow: 3, flexBasis: 180 },
  time: { flexGrow: 2, flexBasis: 140 },
});
