/** The city's courts on a map. A chosen pin brings up its court. */
import { courtsApi } from '@core/api/courts';
import type { CourtFilters, CourtPin } from '@core/api/courtShapes';
import type { Sport } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount, useServerData } from '@/hooks';
import { useCourtsInView } from '@/hooks/courts/useCourtsInView';
import { space } from '@/theme';
import {
  Column,
  ItemRow,
  Panel,
  StatusMessage,
  ScreenFrame,
  useContentPadding,
  Waiting,
} from '../../common';
import CourtRow from '../CourtRow';
import CourtMap from '../map/CourtMap';
import RatingLine from '../RatingLine';
import type { BrowseProps } from './browseProps';

function ChosenCourt({ pin: { id, name }, sport }: { pin: CourtPin; sport?: Sport }): ReactNode {
  const navigation = useNavigation();
  const court = useServerData(courtsApi.get, { params: { id } }).data;
  const open = (): void => navigation.navigate('Court', { id, sport });
  return (
    <Panel tight style={styles.chosen}>
      {court ? (
        <CourtRow court={court} onPress={open}>
          <RatingLine court={court} />
        </CourtRow>
      ) : (
        <ItemRow title={name} onPress={open} />
      )}
    </Panel>
  );
}

/** It opens on the city's courts, and then shows whichever are in view. */
function PinnedCourts({ courts, query }: { courts: CourtPin[]; query: CourtFilters }): ReactNode {
  const { city } = useAccount();
  const [chosen, setChosen] = useState<CourtPin>();
  const inView = useCourtsInView(query);
  return (
    <CourtMap
      cityId={city.id}
      courts={inView.courts ?? courts}
      chosenId={chosen?.id}
      onChoose={setChosen}
      onView={inView.onView}
      style={styles.map}
    >
      {chosen && <ChosenCourt pin={chosen} sport={query.sport} />}
    </CourtMap>
  );
}

export default function CityCourtMap({ query, empty, header }: BrowseProps): ReactNode {
  const padding = useContentPadding();
  const source = useServerData(courtsApi.pins, { query }, { keepPrevious: true });
  const courts = source.data?.items;
  return (
    <ScreenFrame>
      <Column grow style={[styles.page, padding]}>
        {header}
        {!courts && <Waiting source={source} />}
        {courts?.length === 0 && (
          <ScrollView keyboardShouldPersistTaps="handled">
            <StatusMessage {...empty} />
          </ScrollView>
        )}
        {courts && courts.length > 0 && (
          // Other courts need another first view.
          <PinnedCourts
            key={courts
              .map(({ id }) => id)
              .sort()
              .join()}
            query={query}
            courts={courts}
          />
        )}
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm },
  map: { flex: 1 },
  chosen: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.xxl },
});
