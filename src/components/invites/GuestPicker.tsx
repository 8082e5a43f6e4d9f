/** Picks someone to invite, offering connections first. On a trip it searches that city's members. */
import { connectionsApi } from '@core/api/contacts';
import { invitesApi, type MatchCity } from '@core/api/invites';
import { t } from '@core/language';
import type { ComponentProps, ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import PlayerPicker from '../players/PlayerPicker';

interface Props extends Omit<
  ComponentProps<typeof PlayerPicker>,
  'suggestions' | 'allowsGuest' | 'trip'
> {
  city: MatchCity;
}

export default function GuestPicker({ city, ...picker }: Props): ReactNode {
  const account = useAccount();
  const connections = useServerData(connectionsApi.list, { query: {} }, { enabled: picker.isOpen });
  const trip = useServerData(
    invitesApi.setup,
    { query: { cityId: city.id } },
    { enabled: account.isMember && city.id !== account.city.id },
  ).data?.cities[0].trip;
  return (
    <PlayerPicker
      {...picker}
      trip={trip && account.isMember ? { id: trip.id, cityName: city.name } : undefined}
      suggestions={{ title: t('Your connections'), people: connections.data?.items ?? [] }}
    />
  );
}
