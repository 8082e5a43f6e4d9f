/** A user's message to the team, with its answer or the way to give one. */
import type { Appeal } from '@core/api/appeals';
import { moderationApi } from '@core/api/moderation';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { call } from '@/services/api/client';
import { Callout, AppText } from '../common';
import Decision from './Decision';

interface Props {
  appeal: Appeal;
}

export default function AppealReply({ appeal: { id, text, answer, version } }: Props): ReactNode {
  return (
    <>
      <AppText selectable>{text}</AppText>
      {answer ? (
        <Callout tone="mint" text={t('Answered: {answer}', { answer })} />
      ) : (
        <Decision
          label={t('Answer')}
          noteLabel={t('Your answer')}
          isShared
          effect={t('This closes the message. It changes nothing on the account.')}
          send={(body) =>
            call(moderationApi.answerAppeal, { params: { id }, body: { ...body, version } })
          }
        />
      )}
    </>
  );
}
