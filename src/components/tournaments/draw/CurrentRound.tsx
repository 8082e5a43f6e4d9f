/** How far the round has come, in a format that adds rounds, and the organiser's way to the next. */
import { drawsApi } from '@core/api/tournamentDraws';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import { isUnplayed, type RoundView } from '@core/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { formatDay } from '@/services/format';
import { waitsForNextRound } from '@/services/tournaments/rounds';
import { Action, AppText, Callout, Heading, Panel, Row, Tag } from '../../common';

interface Props {
  event: Tournament;
  round: RoundView;
}

export default function CurrentRound({ event, round }: Props): ReactNode {
  const navigation = useNavigation();
  const undo = useAction(drawsApi.undoRound);
  const { fixtures, name } = round;
  const lastDay = round.day ?? event.endDay;
  const left = fixtures.filter(isUnplayed).length;
  const isDue = left === 0 || lastDay < dayIn(event.timeZone, new Date());
  const isUndoable = round.round > 0 && fixtures.every(({ state }) => state !== 'entered');
  const question = {
    title: t('Take this round back?'),
    message: t('The round before it opens again. Times that players agreed are called off.'),
    confirmLabel: t('draw::Take back'),
  };
  return (
    <Panel>
      <Row wrap>
        <Heading>{name}</Heading>
        <Tag tone="mint" label={t('Play by {day}', { day: formatDay(lastDay) })} />
      </Row>
      <AppText tone="muted">
        {left === 0
          ? t('Every match has its result.')
          : t('Matches left: {left} of {count}', { left, count: fixtures.length })}
      </AppText>
      {event.entries.some((entry) => entry.isMine && waitsForNextRound(event, entry)) && (
        <Callout tone="mint" text={t('Your entry starts with the next round.')} />
      )}
      {event.isOrganiser && (
        <Action
          kind={isDue ? undefined : 'tonal'}
          label={t('Start the next round')}
          onPress={() => navigation.navigate('NextRound', { id: event.id })}
        />
      )}
      {event.isOrganiser && isUndoable && (
        <Action
          kind="quiet"
          label={t('Take this round back')}
          isBusy={undo.isBusy}
          onPress={() => undo.runIfSure(question, { params: { id: event.id, round: round.round } })}
        />
      )}
    </Panel>
  );
}
