/** Another time or court for an agreed match, and the way to answer it or take it back. */
import { invitesApi, type Invite, type YesOrNo } from '@core/api/invites';
import { liveProposal } from '@core/invites';
import { listAll, t } from '@core/language';
import { callNames } from '@core/text';
import calendarEdit from '@iconify-icons/mdi/calendar-edit-outline';
import type { ReactNode } from 'react';
import { useAccount, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { dotted } from '@/services/format';
import { formatStart } from '@/services/invites/words';
import { Action, Callout, Column } from '../common';
import AnswerActions from './AnswerActions';
import ClashWarning from './ClashWarning';

interface Props {
  invite: Invite;
  now: Date;
}

export default function ProposedMove({ invite, now }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const { id, version, city, me, others } = invite;
  const send = (answer: YesOrNo): Promise<unknown> =>
    call(invitesApi.answer, { params: { id }, body: { answer, version } });
  const takeBack = useTask(() => send('declined'));
  const proposal = liveProposal(invite, now);
  if (!proposal || !me) return null;

  const { startsAt, court } = proposal;
  const proposers = callNames(
    others.filter(({ wantsMove }) => wantsMove),
    others,
  );
  const timeAndCourt = dotted(
    formatStart({ startsAt, city }, timeZone),
    court?.name ?? (invite.court && t('No court')),
  );
  const text = me.wantsMove
    ? t(
        'You would rather play {timeAndCourt}. The match stays as planned until everyone accepts.',
        { timeAndCourt },
      )
    : t(
        '{count, plural, one {{names} would rather play {timeAndCourt}.} other {{names} would rather play {timeAndCourt}.}} The match stays as planned until everyone accepts.',
        { count: proposers.length, names: listAll(proposers), timeAndCourt },
      );
  const isIn = me.answer === 'accepted';
  return (
    <Column gap="sm">
      <Callout tone={me.wantsMove ? 'plain' : 'caution'} icon={calendarEdit} text={text} />
      {isIn && me.wantsMove && (
        <Action
          kind="quiet"
          label={t('proposal::Take it back')}
          isBusy={takeBack.isBusy}
          onPress={takeBack.run}
        />
      )}
      {isIn && !me.wantsMove && (
        <>
          <ClashWarning startsAt={startsAt} match={invite} />
          <AnswerActions send={send} yes={t('Accept change')} no={t('Keep as planned')} />
        </>
      )}
    </Column>
  );
}
