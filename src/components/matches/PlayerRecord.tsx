/** On a profile: the viewer's record and latest results against the player, then their level and record in each sport. */
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import type { WinRecord } from '@core/matches';
import swords from '@iconify-icons/mdi/sword-cross';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { Action, ItemRow, Panel, Waiting } from '../common';
import HeadToHeadResults from './HeadToHeadResults';
import SportRecordPanel from './SportRecordPanel';

interface Props {
  playerId: string;
  /** Offered on someone else's profile. */
  onLog?: () => void;
}

function formatLead({ played, won }: WinRecord): string {
  const lost = played - won;
  if (won === lost) return t('You’re level at {won}–{lost}', { won, lost });
  return won > lost
    ? t('You lead {won}–{lost}', { won, lost })
    : t('You trail {won}–{lost}', { won, lost });
}

export default function PlayerRecord({ playerId, onLog }: Props): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const isMine = playerId === account.id;
  const source = useServerData(historyApi.playerRecord, { params: { id: playerId } });
  if (!source.data) return <Waiting source={source} />;
  const { sports, headToHead } = source.data;
  return (
    <>
      {!isMine && account.isPlayer && (
        <Panel>
          <ItemRow
            icon={swords}
            title={t('Head to head')}
            detail={t('You haven’t played each other yet')}
            {...(headToHead.played > 0 && {
              detail: formatLead(headToHead),
              onPress: () => navigation.navigate('History', { opponentId: playerId }),
            })}
          />
          {onLog && <Action kind="tonal" label={t('Log a match')} onPress={onLog} />}
        </Panel>
      )}
      {headToHead.played > 0 && <HeadToHeadResults opponentId={playerId} />}
      {sports.map((record) => (
        <SportRecordPanel key={record.sport} {...record} isMine={isMine} />
      ))}
    </>
  );
}
