/** One trip, and the members who live where it goes. */
import type { City } from '@core/api/cities';
import { travelApi } from '@core/api/club/travel';
import { t } from '@core/language';
import { SPORT_NAMES, SPORTS } from '@core/profile';
import accountSearch from '@iconify-icons/mdi/account-search';
import trashCan from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import InviteeTile from '@/components/club/InviteeTile';
import TripBanner from '@/components/club/travel/TripBanner';
import { ChipChoices, Heading, IconAction, ListFrame, optionsFrom } from '@/components/common';
import { useAccount, useAction, useServerData, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { formatTime } from '@/services/format';

const clockNote = ({ name, timeZone }: City): string =>
  t('Invites from here are in {city} time, where it’s {time} now.', {
    city: name,
    time: formatTime(new Date(), timeZone),
  });

export default function TripScreen({ route: { params } }: ScreenProps<'Trip'>): ReactNode {
  const navigation = useNavigation();
  const [sport, setSport] = useState(useAccount().sports.at(0) ?? SPORTS[0]);
  const trip = useServerData(travelApi.trip, { params }).data;
  const members = useServerList(travelApi.hosts, { params, query: { sport } });
  const cancel = useAction(travelApi.cancel, { onDone: () => navigation.goBack() });

  function confirmCancelling(): void {
    const question = {
      title: t('Cancel this trip?'),
      message: t('Matches that you’ve arranged there stay in your schedule.'),
      confirmLabel: t('Cancel it'),
      cancelLabel: t('Keep it'),
    };
    void cancel.runIfSure(question, { params });
  }

  return (
    <ListFrame
      title={t('Trip')}
      actions={
        trip && <IconAction icon={trashCan} label={t('Cancel trip')} onPress={confirmCancelling} />
      }
      header={
        trip && (
          <>
            <TripBanner trip={trip} caption={clockNote(trip.city)} />
            <Heading>{t('Members in {city}', { city: trip.city.name })}</Heading>
            <ChipChoices
              inline
              label={t('Sport')}
              options={optionsFrom(SPORT_NAMES)}
              value={sport}
              onChange={setSport}
            />
          </>
        )
      }
      source={{
        ...members,
        items: trip && members.items?.map((player) => ({ player, city: trip.city })),
      }}
      keyOf={({ player }) => player.id}
      renderItem={(member) => <InviteeTile {...member} sport={sport} />}
      empty={{
        icon: accountSearch,
        title: t(
          'No members there play {sport, select, tennis {tennis} padel {padel} other {beach tennis}} yet',
          { sport },
        ),
        message: t('Anyone who joins before your trip ends will see that you’re visiting.'),
      }}
    />
  );
}
