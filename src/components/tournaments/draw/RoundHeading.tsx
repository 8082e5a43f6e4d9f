/** A round's name and, in a league, its date, which the organiser can move. */
import { drawsApi } from '@core/api/tournamentDraws';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { addsRounds, type RoundView } from '@core/tournament';
import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { dotted, formatDay } from '@/services/format';
import {
  Action,
  Column,
  Heading,
  IconAction,
  Row,
  Sheet,
  SwitchRow,
  WhenField,
} from '../../common';

interface Props {
  event: Tournament;
  round: RoundView;
}

function RoundDayForm({ event, round, onDone }: Props & { onDone: () => void }): ReactNode {
  const [day, setDay] = useState(round.day ?? '');
  const [movesLaterRounds, setMovesLaterRounds] = useState(false);
  const save = useAction(drawsApi.setRoundDay, { onDone });
  const params = { id: event.id, round: round.round };
  return (
    <>
      <WhenField
        label={addsRounds(event) ? t('Last day') : t('Date')}
        mode="date"
        value={day}
        onChange={setDay}
      />
      {!addsRounds(event) && (
        <SwitchRow
          label={t('Move later rounds too')}
          value={movesLaterRounds}
          onChange={setMovesLaterRounds}
        />
      )}
      <Action
        label={t('Save date')}
        isBusy={save.isBusy}
        onPress={() => save.run({ params, body: { day, movesLaterRounds } })}
      />
    </>
  );
}

export default function RoundHeading({ event, round }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const day = round.day && formatDay(round.day);
  const isClosed = Boolean(event.draw?.closedRounds?.[round.round]);
  return (
    <Row>
      <Column grow>
        <Heading>
          {dotted(
            round.name,
            day && addsRounds(event) && !isClosed ? t('Play by {day}', { day }) : day,
          )}
        </Heading>
      </Column>
      {day && !isClosed && event.isOrganiser && event.status === 'running' && (
        <IconAction
          icon={calendarEdit}
          label={t('Move Round {number}', { number: round.round + 1 })}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet title={round.name} isOpen={isOpen} onClose={close}>
        <RoundDayForm event={event} round={round} onDone={close} />
      </Sheet>
    </Row>
  );
}
