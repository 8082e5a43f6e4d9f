/** A child's planned match, with what should worry a guardian and the way to call it off. */
import { childActivityApi } from '@core/api/childActivity';
import type { Child } from '@core/api/guardians';
import type { Invite } from '@core/api/invites';
import { placeName } from '@core/calendar';
import { closedRefusal, fixtureLink, isOutOf, stillIn, type Answer } from '@core/invites';
import { listAll, t, translatedTable } from '@core/language';
import { contestName } from '@core/ranking';
import { isLate } from '@core/schedule';
import { firstName } from '@core/text';
import calendar from '@iconify-icons/mdi/calendar-clock';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { dotted } from '@/services/format';
import { formatWeekly } from '@/services/invites/gameWords';
import {
  formatOtherPlayers,
  formatEventAndPlace,
  formatStart,
  MOST_NAMES,
} from '@/services/invites/words';
import { toast } from '@/stores/prompts';
import { Action, ItemRow, Panel, Row, Tag, AppText } from '../common';
import { INVITE_TAGS } from '../invites/InviteStatusTag';

interface Props {
  invite: Invite;
  child: Child;
}

/** What a game's status alone doesn't say about the child. */
const ANSWER_NAMES = translatedTable<Partial<Record<Answer, string>>>(() => ({
  asked: t('No answer yet'),
  queued: t('On the waiting list'),
  requested: t('Waiting for the host'),
}));

function CallOffAction({ invite, child }: Props): ReactNode {
  const callOff = useAction(childActivityApi.callOff, {
    onDone: () => toast(t('Match called off.')),
  });
  const question = {
    title: t('Call this match off?'),
    message: t(
      'We’ll tell {name} that you did, and the other players that {name} isn’t coming. Nothing else changes.',
      { name: firstName(child.name) },
    ),
    confirmLabel: t('Call it off'),
    cancelLabel: t('Keep it'),
  };
  return (
    <Action
      kind="danger"
      label={t('Call off this match')}
      isBusy={callOff.isBusy}
      onPress={() =>
        void callOff.runIfSure(question, { params: { id: child.id, inviteId: invite.id } })
      }
    />
  );
}

export default function MeetingTile({ invite, child }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const { city, court, fixture, me, note, opening, others, status } = invite;
  const isComing = !closedRefusal(invite, useNow());
  const start = formatStart(invite, timeZone);
  const answer = isComing && me && ANSWER_NAMES[me.answer];
  const players = stillIn(others).map(({ name }) => name);
  return (
    <Panel>
      <ItemRow
        icon={calendar}
        title={
          others.length > 0
            ? t('{when} with {names}', { when: start, names: formatOtherPlayers(invite) })
            : start
        }
        detail={dotted(formatEventAndPlace(invite), court?.address, contestName(invite))}
        onPress={fixture ? () => openPath(fixtureLink(fixture)) : undefined}
      />
      <Row wrap>
        {answer ? (
          <Tag label={answer} />
        ) : (
          <Tag {...INVITE_TAGS[fixture?.isBooked ? 'booked' : status]} />
        )}
        {opening?.weekly && <Tag label={formatWeekly(opening.weekly)} />}
        {isComing && !placeName(invite) && <Tag label={t('No place set')} tone="caution" />}
        {isComing && isLate(invite, city.timeZone) && (
          <Tag label={t('Late in the evening')} tone="caution" />
        )}
      </Row>
      {players.length > MOST_NAMES && (
        <AppText>{t('Playing: {names}', { names: listAll(players) })}</AppText>
      )}
      {note ? <AppText>“{note}”</AppText> : null}
      {isComing && !isOutOf(invite) && !fixture?.isBooked && (
        <CallOffAction invite={invite} child={child} />
      )}
    </Panel>
  );
}
