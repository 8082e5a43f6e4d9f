/** Picks someone to invite, offering connections first. */
import { connectionsApi } from '@core/api/contacts';
import type { ComponentProps, ReactNode } from 'react';
import { useServerData } from '@/hooks';
import PlayerPicker from '../players/PlayerPicker';

type Props = Omit<ComponentProps<typeof PlayerPicker>, 'suggestions' | 'allowsGuest'>;

export default function GuestPicker(props: Props): ReactNode {
  const { data } = useServerData(connectionsApi.list, { query: {} }, { enabled: props.isOpen });
  return (
    <PlayerPicker
      {...props}
      suggestions={{ title: 'Your connections', people: data?.items ?? [] }}
    />
  );
}
