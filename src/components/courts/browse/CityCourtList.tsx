/** The city's courts as photo cards: the best rated first, or the nearest. */
import { courtsApi } from '@core/api/courts';
import { t } from '@core/language';
import plus from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useServerList, useTask } from '@/hooks';
import { findMe, useMyPlace } from '@/services/courts/myPlace';
import { ChipChoices, ChoiceChip, ListFrame, optionsFrom, Row } from '../../common';
import VenueTile from '../VenueTile';
import type { BrowseProps } from './browseProps';

export default function CityCourtList({ query, empty, header }: BrowseProps): ReactNode {
  const navigation = useNavigation();
  const { pool } = useAccount();
  const { place } = useMyPlace();
  const [order, setOrder] = useState<'rating' | 'distance'>('rating');
  const locate = useTask(findMe, { onDone: () => setOrder('distance') });
  const source = useServerList(
    courtsApi.list,
    { query: { ...query, ...(order === 'distance' && place) } },
    { keepPrevious: true },
  );
  return (
    <ListFrame
      source={source}
      keyOf={({ id }) => id}
      empty={empty}
      renderItem={(court) => <VenueTile court={court} from={place} sport={query.sport} />}
      header={
        <>
          {header}
          <Row wrap style={styles.bar}>
            <ChipChoices
              inline
              label={t('sort::Order')}
              options={optionsFrom({
                rating: t('Best rated'),
                distance: locate.isBusy ? t('Locating…') : t('Nearest'),
              })}
              value={order}
              onChange={(next) => (next === 'distance' ? locate.run() : setOrder(next))}
            />
            {pool === 'adult' && (
              <ChoiceChip
                icon={plus}
                label={t('List a court')}
                onPress={() => navigation.navigate('NewCourt', { as: 'player' })}
              />
            )}
          </Row>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between', rowGap: 0 } });
