/** How a planned match ended. */
import { invitesApi } from '@core/api/invites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { Waiting } from '../../common';
import MatchTile from '../../matches/MatchTile';

interface Props {
  inviteId: string;
}

export default function InviteResults({ inviteId }: Props): ReactNode {
  const navigation = useNavigation();
  const source = useServerData(invitesApi.results, { params: { id: inviteId } });
  if (!source.data) return <Waiting source={source} />;
  return source.data.items.map((match) => (
    <MatchTile
      key={match.id}
      match={match}
      onPress={() => navigation.navigate('Match', { id: match.id })}
    />
  ));
}
