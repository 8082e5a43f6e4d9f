/** The courts that I manage or added, hidden ones too. */
import { courtsApi } from '@core/api/courts';
import type { CourtStatus } from '@core/courts';
import { t, translatedTable } from '@core/language';
import mapMarkerPlus from '@iconify-icons/mdi/map-marker-plus-outline';
import plus from '@iconify-icons/mdi/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Action,
  ListFrame,
  Panel,
  Row,
  Tag,
  type ActionProps,
  type Tone,
} from '@/components/common';
import CourtRow from '@/components/courts/CourtRow';
import RatingLine from '@/components/courts/RatingLine';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { space } from '@/theme';

const STATUS_TAGS: Record<CourtStatus, { label: string; tone: Tone }> = translatedTable(() => ({
  published: { label: t('court::Published'), tone: 'mint' },
  hidden: { label: t('court::Hidden'), tone: 'caution' },
  paused: { label: t('court::Paused'), tone: 'caution' },
  removed: { label: t('court::Taken down'), tone: 'error' },
  unlisted: { label: t('Not a listed court'), tone: 'caution' },
}));

export default function MyCourtsScreen({ navigation }: ScreenProps<'MyCourts'>): ReactNode {
  const source = useServerList(courtsApi.mine, {});
  const add: ActionProps = {
    icon: plus,
    label: t('List a court'),
    onPress: () => navigation.navigate('NewCourt'),
  };
  return (
    <ListFrame
      title={t('My courts')}
      source={source}
      keyOf={({ id }) => id}
      footer={source.items?.length ? <Action {...add} /> : null}
      empty={{
        icon: mapMarkerPlus,
        title: t('Do you run a court?'),
        message: t('List it for free, so that the players of your city can find it.'),
        action: add,
      }}
      renderItem={(court) => (
        <Panel tight>
          <CourtRow court={court} onPress={() => navigation.navigate('Court', { id: court.id })}>
            <Row wrap style={styles.status}>
              <Tag {...STATUS_TAGS[court.status]} />
              <RatingLine court={court} />
            </Row>
          </CourtRow>
        </Panel>
      )}
    />
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.xs } });
