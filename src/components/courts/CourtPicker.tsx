/** A sheet that picks one of a city's courts, or none. */
import { courtsApi } from '@core/api/courts';
import type { CourtRef } from '@core/api/fields';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import mapMarkerOff from '@iconify-icons/mdi/map-marker-off-outline';
import mapMarkerPlus from '@iconify-icons/mdi/map-marker-plus-outline';
import { useState, type ReactNode } from 'react';
import { useDebounced, useServerList, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { Action, ItemRow, Panel, SearchField, Sheet, Waiting, AppText } from '../common';
import CourtRow from './CourtRow';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Null for "No court". */
  onPick: (court: CourtRef | null) => void;
  /** With it, what was typed can be taken as the name of a place that isn't listed. */
  onNamePlace?: (place: CourtRef) => void;
  sport?: Sport;
  /** The user's own city unless given. */
  cityId?: number;
}

function Candidates({ sport, cityId, onPick, onNamePlace, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const found = useServerList(
    courtsApi.list,
    { query: { sport, cityId, name: useDebounced(typed.trim()) } },
    { keepPrevious: true },
  );

  const name = typed.trim();
  const namePlace = useTask(async () => {
    const { id } = await call(courtsApi.namePlace, { body: { name } });
    onClose();
    onNamePlace?.({ id, name });
  });

  function pick(court: CourtRef | null): void {
    onClose();
    onPick(court && { id: court.id, name: court.name });
  }

  return (
    <>
      <SearchField
        label={onNamePlace ? t('Search, or name a place') : t('Search courts')}
        value={typed}
        onChange={setTyped}
      />
      <Panel tight>
        <ItemRow icon={mapMarkerOff} title={t('No court')} end={null} onPress={() => pick(null)} />
        {found.items?.map((court) => (
          <CourtRow key={court.id} court={court} onPress={() => pick(court)} />
        ))}
        {onNamePlace && name !== '' && (
          <ItemRow
            icon={mapMarkerPlus}
            title={t('Meet at “{name}”', { name })}
            detail={t('Not a listed court')}
            end={null}
            onPress={() => namePlace.run()}
          />
        )}
      </Panel>
      {!found.items && <Waiting source={found} />}
      {found.items?.length === 0 && <AppText tone="muted">{t('No listed court matches.')}</AppText>}
      {found.loadMore && <Action kind="quiet" label={t('Show more')} onPress={found.loadMore} />}
    </>
  );
}

export default function CourtPicker(props: Props): ReactNode {
  return (
    <Sheet tall title={t('Choose a court')} isOpen={props.isOpen} onClose={props.onClose}>
      <Candidates {...props} />
    </Sheet>
  );
}
