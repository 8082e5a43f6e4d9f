/** Picks a city of the world by name, or from where the device is. */
import { citiesApi, type City } from '@core/api/cities';
import { t } from '@core/language';
import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useState, type ReactNode } from 'react';
import { useDebounced, useServerData, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { currentPosition } from '@/services/device/position';
import { dotted } from '@/services/format';
import { Action, FieldBox, ItemRow, Panel, SearchField, Sheet, Waiting, AppText } from '../common';

interface Props {
  label?: string;
  value: City | undefined;
  onChange: (city: City) => void;
  error?: string;
  hint?: string;
}

async function cityHere(): Promise<City> {
  const { lat, lng } = await currentPosition();
  // About a kilometre: the server needs no more to name a city.
  return call(citiesApi.nearest, { query: { lat: +lat.toFixed(2), lng: +lng.toFixed(2) } });
}

function CitySearch({ onPick }: { onPick: (city: City) => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed.trim());
  const isLongEnough = name.length >= 2;
  const found = useServerData(
    citiesApi.search,
    { query: { name } },
    { enabled: isLongEnough, keepPrevious: true },
  );
  const locate = useTask(cityHere, { onDone: onPick });

  function results(): ReactNode {
    if (!found.data) return <Waiting source={found} />;
    if (found.data.items.length === 0)
      return (
        <AppText tone="muted">{t('No city by that name. Try the nearest larger one.')}</AppText>
      );
    return (
      <Panel tight>
        {found.data.items.map((city) => (
          <ItemRow
            key={city.id}
            title={city.name}
            detail={dotted(
              city.cityId !== city.id && t('{city} area', { city: city.cityName }),
              ![city.name, city.cityName].includes(city.region) && city.region,
              city.countryName,
            )}
            onPress={() => onPick(city)}
          />
        ))}
      </Panel>
    );
  }

  return (
    <>
      <SearchField label={t('Search cities')} value={typed} onChange={setTyped} autoFocus />
      {isLongEnough ? (
        results()
      ) : (
        <Action
          kind="tonal"
          icon={crosshairsGps}
          label={t('Use my location')}
          isBusy={locate.isBusy}
          onPress={locate.run}
        />
      )}
    </>
  );
}

export default function CityField({
  label = t('City'),
  value,
  onChange,
  ...messages
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FieldBox
        {...messages}
        label={label}
        icon={mapMarker}
        text={value && `${value.name}, ${value.countryName}`}
        onPress={() => setOpen(true)}
      />
      <Sheet tall title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <CitySearch
          onPick={(city) => {
            setOpen(false);
            onChange(city);
          }}
        />
      </Sheet>
    </>
  );
}
