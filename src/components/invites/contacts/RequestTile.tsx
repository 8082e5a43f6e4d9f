/** A request to connect, in Received or Sent. */
import type { Box, RequestEntry } from '@core/api/contacts';
import { t, translatedTable } from '@core/language';
import { dayIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { dotted, formatNearDay } from '@/services/format';
import { space } from '@/theme';
import { ItemRow, Panel, Tag } from '../../common';
import RequestAnswer from './RequestAnswer';

interface Props {
  request: RequestEntry;
  box: Box;
  isNew: boolean;
}

const DETAILS: Record<Box, Record<RequestEntry['status'], string>> = translatedTable(() => ({
  received: {
    pending: t('Wants to connect'),
    accepted: t('players::Connected'),
    declined: t('You declined'),
  },
  sent: {
    pending: t('Request sent'),
    accepted: t('Accepted your request'),
    declined: t('Declined your request'),
  },
}));

export default function RequestTile({
  request: { person, status, at },
  box,
  isNew,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  const awaitsMe = box === 'received' && status === 'pending';
  return (
    <Panel style={[styles.tile, !awaitsMe && styles.short]}>
      <ItemRow
        person={person}
        title={person.name}
        detail={dotted(DETAILS[box][status], formatNearDay(dayIn(timeZone, at), timeZone))}
        end={isNew ? <Tag label={t('New')} tone="ball" /> : undefined}
        onPress={() => navigation.navigate('Player', { id: person.id })}
      />
      {awaitsMe && <RequestAnswer askerId={person.id} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: space.sm, gap: space.sm },
  short: { paddingBottom: space.sm },
});
