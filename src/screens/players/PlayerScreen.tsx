/** A player's full profile. */
import { Refusal } from '@core/api/errors';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { GOAL_NAMES, PACE_NAMES, STYLE_NAMES } from '@core/profile';
import type { ReactNode } from 'react';
import PlayerSafetyMenu from '@/components/chat/PlayerSafetyMenu';
import { DetailFrame, Panel, Row, Tag, Words } from '@/components/common';
import ContactActions from '@/components/invites/contacts/ContactActions';
import PlayerRecord from '@/components/matches/PlayerRecord';
import ClosedProfile from '@/components/players/ClosedProfile';
import CompatibilityPanel from '@/components/players/CompatibilityPanel';
import ProfileHero from '@/components/profile/ProfileHero';
import WeekGrid from '@/components/profile/WeekGrid';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';

export default function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const { id, sport, discipline } = route.params;
  const account = useAccount();
  const isOther = id !== account.id;
  const myProfile = useServerData(profileApi.get, {}).data;
  const mine = isOther && account.isPlayer ? myProfile : undefined;
  const source = useServerData(playersApi.profile, { params: { id } });
  if (isOther && source.error instanceof Refusal && source.error.code === 'not_found')
    return <ClosedProfile id={id} />;
  return (
    <DetailFrame
      title="Player"
      source={source}
      actions={(player) => isOther && <PlayerSafetyMenu player={player} />}
    >
      {(player) => (
        <>
          <Panel>
            <ProfileHero
              person={player}
              detail={dotted(
                player.cityName,
                player.style && STYLE_NAMES[player.style],
                player.pace && `${PACE_NAMES[player.pace]} pace`,
              )}
            />
            {player.about ? <Words>{player.about}</Words> : null}
            {player.goals.length > 0 && (
              <Row wrap>
                {player.goals.map((goal) => (
                  <Tag key={goal} label={GOAL_NAMES[goal]} />
                ))}
              </Row>
            )}
            {isOther && account.isPlayer && (
              <ContactActions player={player} sport={sport} discipline={discipline} />
            )}
          </Panel>
          {mine && <CompatibilityPanel mine={mine} theirs={player} sport={sport} />}
          <PlayerRecord playerId={id} />
          <Panel title="Usually free">
            {player.availability.length > 0 ? (
              <>
                <WeekGrid slots={player.availability} comparedWith={mine?.availability} />
                {mine && <Words tone="muted">A star marks the times when you are free too.</Words>}
              </>
            ) : (
              <Words tone="muted">No times set yet.</Words>
            )}
          </Panel>
        </>
      )}
    </DetailFrame>
  );
}
