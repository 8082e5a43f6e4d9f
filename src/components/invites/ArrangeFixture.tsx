/** For a player of an unplayed league fixture: agreeing its time, and writing to the opponent. */
import { fixturePlansApi } from '@core/api/schedule';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { hasStarted } from '@core/schedule';
import { callName } from '@core/text';
import type { FixtureView } from '@core/tournament';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { opponentsToArrangeWith } from '@/services/invites/opponentsToArrangeWith';
import { Action, Column, Row } from '../common';
import InviteTile from './InviteTile';

interface Props {
  event: Tournament;
  fixture: FixtureView;
}

export default function ArrangeFixture({ event, fixture }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { id, sport, discipline } = event;
  const opponents = opponentsToArrangeWith(useAccount().id, event, fixture);
  const enabled = opponents.length > 0;
  const params = { id, no: fixture.no };
  const plan = useServerData(fixturePlansApi.get, { params }, { enabled }).data?.plan;
  if (!enabled) return null;
  const hasTime = fixture.startsAt !== null;
  return (
    <Column gap="sm">
      {plan && <InviteTile invite={plan} />}
      {(!plan || hasStarted(plan, now)) && (
        <Action
          kind={hasTime ? 'outline' : 'ball'}
          icon={calendarPlus}
          label={hasTime ? t('Propose another time') : t('Propose a time')}
          onPress={() => navigation.navigate('ProposeFixtureTime', { id, no: String(fixture.no) })}
        />
      )}
      <Row wrap>
        {opponents.map((opponent) => (
          <Action
            key={opponent.id}
            grow
            kind="tonal"
            icon={chatOutline}
            label={t('Chat with {name}', { name: callName(opponent, opponents) })}
            onPress={() =>
              navigation.navigate('ChatWith', { playerId: opponent.id, sport, discipline })
            }
          />
        ))}
      </Row>
    </Column>
  );
}
