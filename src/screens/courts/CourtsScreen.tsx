/** The Courts tab: the city's courts as a list or on a map, under one search and one set of filters. */
import { t } from '@core/language';
import magnify from '@iconify-icons/mdi/magnify';
import mapMarkerPlus from '@iconify-icons/mdi/map-marker-plus-outline';
import mapMarkerRadius from '@iconify-icons/mdi/map-marker-radius';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import {
  Column,
  IconAction,
  ListControls,
  optionsFrom,
  SearchField,
  Segments,
  type StatusMessageProps,
} from '@/components/common';
import CityCourtList from '@/components/courts/browse/CityCourtList';
import CityCourtMap from '@/components/courts/browse/CityCourtMap';
import CourtFilters, { type Filters } from '@/components/courts/browse/CourtFilters';
import { useAccount, useDebounced } from '@/hooks';
import { useShownContest } from '@/hooks/useShownContest';
import { openPath } from '@/navigation/openPath';
import type { TabParams } from '@/navigation/types';
import { useColors } from '@/theme';

const listCourt = (): void => openPath('/courts/new?as=player');

export default function CourtsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Courts'>): ReactNode {
  const { city, pool } = useAccount();
  const { primary } = useColors();
  const [isNearestFirst, setNearestFirst] = useState(false);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  useShownContest(filters);
  const wanted = { ...filters, name: useDebounced(typed.trim()) };
  const views = optionsFrom({ list: t('List'), map: t('Map') });
  const view = route.params?.view === 'map' ? 'map' : 'list';
  const Courts = view === 'map' ? CityCourtMap : CityCourtList;

  const noneMatch: StatusMessageProps = {
    icon: magnify,
    title: t('No court matches that'),
    action: {
      label: t('Show all courts'),
      onPress() {
        setTyped('');
        setFilters({});
      },
    },
  };
  const noneListed: StatusMessageProps = {
    icon: mapMarkerRadius,
    title: t('No courts in {city} yet', { city: city.name }),
    ...(pool === 'adult'
      ? {
          message: t('Know one? Anyone can add it, in a minute.'),
          action: {
            label: t('List the first court'),
            onPress: listCourt,
          },
        }
      : { message: t('They show up here once an adult adds them.') }),
  };

  return (
    <Courts
      query={{ ...wanted, cityId: city.id }}
      empty={Object.values(wanted).some(Boolean) ? noneMatch : noneListed}
      isNearestFirst={isNearestFirst}
      header={
        <ListControls
          views={
            <Segments
              label={t('Show courts as')}
              options={views}
              value={view}
              onChange={(next) => navigation.setParams({ view: next })}
            />
          }
          filters={
            <CourtFilters
              value={filters}
              onChange={setFilters}
              order={view === 'list' ? { isNearestFirst, onChange: setNearestFirst } : undefined}
            />
          }
        >
          <Column grow>
            <SearchField label={t('Find a court')} value={typed} onChange={setTyped} />
          </Column>
          {pool === 'adult' && (
            <IconAction
              icon={mapMarkerPlus}
              color={primary}
              label={t('List a court')}
              onPress={listCourt}
            />
          )}
        </ListControls>
      }
    />
  );
}
