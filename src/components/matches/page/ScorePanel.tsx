/** A finished match: both sides with their sets, and a crown on the winner. */
import type { Person } from '@core/api/fields';
import type { MatchDetail } from '@core/api/matchShapes';
import { t, translatedTable } from '@core/language';
import { claimedOutcome, stands } from '@core/matches';
import { contestName } from '@core/ranking';
import { SET_FORMAT_NAMES, SIDES, winnerOfSet } from '@core/scoring';
import calendarCheck from '@iconify-icons/mdi/calendar-check';
import mapMarker from '@iconify-icons/mdi/map-marker';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { dotted, formatDayPlayed } from '@/services/format';
import { space, TOUCH_SIZE } from '@/theme';
import { ChoiceChip, Column, Panel, Portrait, Row, Tag, Tappable, AppText } from '../../common';
import GamesBox from '../GamesBox';
import MatchStatusTag from '../MatchStatusTag';
import SideLine from '../SideLine';
import WinnerTag from '../WinnerTag';

interface Props {
  match: MatchDetail;
}

const GAVE_UP = translatedTable(() => ({
  completed: null,
  unfinished: null,
  retired: t('side::Retired'),
  walkover: t('side::Didn’t come'),
}));

function Competitor({
  person,
  match: { sport, discipline },
}: Props & { person: Person }): ReactNode {
  const navigation = useNavigation();
  const isMe = person.id === useAccount().id;
  const id = isMe ? null : person.id;
  const Frame = id ? Tappable : View;
  return (
    <Frame
      {...(id && { onPress: () => navigation.navigate('Player', { id, sport, discipline }) })}
      style={styles.competitor}
    >
      <Portrait person={person} size={32} />
      <AppText variant="titleMedium" numberOfLines={2} style={styles.name}>
        {isMe ? t('You') : person.name}
      </AppText>
    </Frame>
  );
}

export default function ScorePanel({ match }: Props): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const { score, format, court, event, inviteId, status } = match;
  const players = { a: compact([account, match.partner]), b: match.opponents };
  const gaveUp = GAVE_UP[score.ending];
  const hasWinner = claimedOutcome(score) && (status === 'pending' || stands(status));
  return (
    <Panel>
      <Row>
        <Column grow>
          <AppText variant="titleMedium">{contestName(match)}</AppText>
          <AppText tone="muted">
            {dotted(
              formatDayPlayed(match.playedOn, account.city.timeZone),
              format !== 'standard' && SET_FORMAT_NAMES[format],
              match.isFriendly ? t('Friendly') : !match.whyUnranked && t('Ranked'),
              match.isRematch && t('Rematch'),
            )}
          </AppText>
        </Column>
        <MatchStatusTag match={match} />
      </Row>
      <Column gap="xs">
        {SIDES.map((side) => (
          <SideLine
            key={side}
            side={side}
            playersWidth={132}
            players={players[side].map((person, index) => (
              <Competitor key={index} person={person} match={match} />
            ))}
            tag={
              score.winner === side ? hasWinner && <WinnerTag /> : gaveUp && <Tag label={gaveUp} />
            }
          >
            <Row gap="xs">
              {score.sets.map((set, index) => (
                <GamesBox
                  key={index}
                  size={36}
                  games={set[side]}
                  look={winnerOfSet(set, format) === side ? 'won' : 'plain'}
                />
              ))}
            </Row>
          </SideLine>
        ))}
      </Column>
      {(court ?? event ?? inviteId) && (
        <Row wrap>
          {event && (
            <ChoiceChip icon={tournament} label={event.name} onPress={() => openPath(event.link)} />
          )}
          {inviteId && (
            <ChoiceChip
              icon={calendarCheck}
              label={t('Match plan')}
              onPress={() => openPath(`/invites/${inviteId}`)}
            />
          )}
          {court && (
            <ChoiceChip
              icon={mapMarker}
              label={court.name}
              onPress={() => navigation.navigate('Court', { id: court.id })}
            />
          )}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  competitor: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
