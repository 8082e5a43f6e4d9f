/** Where I stand in a group's game, and whether it has room. */
import { awaitsMyAnswer } from '@core/invites';
import { t } from '@core/language';
import { endOf, hasStarted } from '@core/schedule';
import check from '@iconify-icons/mdi/check';
import timerSand from '@iconify-icons/mdi/timer-sand';
import type { ReactNode } from 'react';
import { formatQueueNo, formatRoom } from '@/services/invites/gameWords';
import type { OpenMatch } from '@/services/invites/openMatch';
import { Tag } from '../../common';

interface Props {
  game: OpenMatch;
  now: Date;
}

export default function GameTags({ game, now }: Props): ReactNode {
  const { me, opening } = game;
  if (hasStarted(game, now))
    return <Tag label={now <= endOf(game) ? t('game::Under way') : t('game::Over')} />;
  return (
    <>
      {awaitsMyAnswer(game, now) && <Tag label={t('Your turn to answer')} tone="caution" />}
      {me?.answer === 'accepted' && <Tag label={t('invite::You’re in')} tone="mint" icon={check} />}
      {me?.answer === 'declined' && <Tag label={t('game::You’re out')} />}
      {me?.queueNo ? (
        <Tag label={formatQueueNo(me.queueNo)} tone="caution" icon={timerSand} />
      ) : null}
      <Tag label={formatRoom(opening)} />
    </>
  );
}
