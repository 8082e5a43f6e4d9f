/** A player's full profile. */
import { Refusal } from '@core/api/errors';
import { person } from '@core/api/fields';
import { playersApi, type PlayerProfile } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { t, translatedTable } from '@core/language';
import { GENDER_NAMES, GOAL_NAMES, STYLE_NAMES, usualDiscipline } from '@core/profile';
import type { ContestKind } from '@core/ranking';
import { useState, type ReactNode } from 'react';
import PlayerSafetyMenu from '@/components/chat/PlayerSafetyMenu';
import { DetailFrame, Panel, Row, Tag, AppText } from '@/components/common';
import ContactActions from '@/components/invites/contacts/ContactActions';
import PlayerRecord from '@/components/matches/PlayerRecord';
import ClosedProfile from '@/components/chat/ClosedProfile';
import CompatibilityPanel from '@/components/players/CompatibilityPanel';
import ProfileHero from '@/components/profile/ProfileHero';
import WeekGrid from '@/components/profile/WeekGrid';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';
import { carriedContest } from '@/services/invites/carriedContest';
import { openLog } from '@/services/matches/openLog';

const PACE_LABELS = translatedTable(() => ({
  slow: t('Slow pace'),
  medium: t('Medium pace'),
  fast: t('Fast pace'),
}));

export default function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const { id } = route.params;
  const cameFrom = carriedContest(route.params);
  const account = useAccount();
  const isOther = id !== account.id;
  const myProfile = useServerData(profileApi.get, {}).data;
  const mine = isOther && account.isPlayer ? myProfile : undefined;
  const source = useServerData(playersApi.profile, { params: { id } });
  // A refetch clears the error for a moment, which must not close an open report.
  const [closedId, setClosedId] = useState<string>();
  const notFoundId =
    source.error instanceof Refusal && source.error.code === 'not_found' ? id : undefined;
  if (!source.isPending && closedId !== notFoundId) setClosedId(notFoundId);
  if (isOther && closedId === id) return <ClosedProfile id={id} />;

  /** What the last screen showed, or else a sport of theirs, if possible one that I play too. */
  function contestWith({ levels }: PlayerProfile): ContestKind {
    const theirs = levels.map((own) => own.sport);
    const sport = cameFrom.sport ?? account.sports.find((own) => theirs.includes(own)) ?? theirs[0];
    return { sport, discipline: cameFrom.discipline ?? usualDiscipline(sport) };
  }

  return (
    <DetailFrame
      title={t('Player')}
      source={source}
      actions={(player) => isOther && <PlayerSafetyMenu player={player} />}
    >
      {(player) => (
        <>
          <Panel>
            <ProfileHero
              person={player}
              detail={dotted(
                player.gender && GENDER_NAMES[player.gender],
                player.cityName,
                player.style && STYLE_NAMES[player.style],
                player.pace && PACE_LABELS[player.pace],
              )}
            />
            {player.about ? <AppText>{player.about}</AppText> : null}
            {player.goals.length > 0 && (
              <Row wrap>
                {player.goals.map((goal) => (
                  <Tag key={goal} label={GOAL_NAMES[goal]} />
                ))}
              </Row>
            )}
            {isOther && account.isPlayer && (
              <ContactActions player={player} {...contestWith(player)} />
            )}
          </Panel>
          {mine && <CompatibilityPanel mine={mine} theirs={player} sport={cameFrom.sport} />}
          <PlayerRecord
            playerId={id}
            onLog={() => openLog({ ...contestWith(player), opponents: [person.parse(player)] })}
          />
          <Panel title={t('Usually free')}>
            {player.availability.length > 0 ? (
              <>
                <WeekGrid slots={player.availability} comparedWith={mine?.availability} />
                {mine && (
                  <AppText tone="muted">
                    {t('A star marks the times when you are free too.')}
                  </AppText>
                )}
              </>
            ) : (
              <AppText tone="muted">
                {player.hidesHours
                  ? t('Only their connections see their times.')
                  : t('No times set yet.')}
              </AppText>
            )}
          </Panel>
        </>
      )}
    </DetailFrame>
  );
}
