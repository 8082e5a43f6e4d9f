/** Those who ask to join my open match, with what tells a known player from a new account. */
import { gamesApi } from '@core/api/games';
import { t } from '@core/language';
import { formatLevel } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { call } from '@/services/api/client';
import { formatFullDate } from '@/services/format';
import { formatRequests } from '@/services/invites/gameWords';
import type { OpenMatch } from '@/services/invites/openMatch';
import { countRequests } from '@/services/invites/roster';
import { Column, ItemRow, Panel, Row, Tag, Waiting } from '../../common';
import AnswerActions from '../AnswerActions';

interface Props {
  game: OpenMatch;
}

export default function JoinRequests({ game }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, sport, discipline, city } = game;
  const count = countRequests(game);
  const source = useServerData(gamesApi.requests, { params: { id } }, { enabled: count > 0 });
  if (count === 0) return null;
  return (
    <Panel title={formatRequests(count)}>
      {!source.data && <Waiting source={source} />}
      {source.data?.items.map(
        ({ id: playerId, joinedAt, confirmedMatches, level, ...person }) =>
          playerId && (
            <Column key={playerId} gap="sm" role="group" aria-label={person.name}>
              <ItemRow
                person={person}
                title={person.name}
                detail={t('On Letcord since {day}', {
                  day: formatFullDate(joinedAt, city.timeZone),
                })}
                onPress={() => navigation.navigate('Player', { id: playerId, sport, discipline })}
              />
              <Row wrap>
                <Tag
                  tone={confirmedMatches > 0 ? 'mint' : 'caution'}
                  label={t(
                    '{count, plural, =0 {No confirmed matches} one {# confirmed match} other {# confirmed matches}}',
                    { count: confirmedMatches },
                  )}
                />
                {level !== null && (
                  <Tag label={t('Level {level}', { level: formatLevel(level) })} />
                )}
              </Row>
              <AnswerActions
                yes={t('Approve')}
                send={(answer) =>
                  call(gamesApi.answerRequest, { params: { id, playerId }, body: { answer } })
                }
              />
            </Column>
          ),
      )}
    </Panel>
  );
}
