/** A court's pin: from where the device is, from a map link or, on a map with streets, placed by hand. */
import type { City } from '@core/api/cities';
import type { Place } from '@core/courts';
import { t } from '@core/language';
import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { useState, type ReactNode } from 'react';
import { useTask } from '@/hooks';
import { useHasStreets } from '@/hooks/courts/useHasStreets';
import type { MapLink } from '@/hooks/courts/useMapLink';
import { findMe } from '@/services/courts/myPlace';
import { Action, Column, Row, TextField } from '../../common';
import PinPreview from '../map/PinPreview';
import type { Editing } from './editing';
import PinPlacer from './PinPlacer';

interface Props extends Editing {
  city: City;
  courtId?: string;
  mapLink: MapLink;
}

export default function PinField({
  value: { name, pin },
  errors,
  change,
  city,
  courtId,
  mapLink,
}: Props): ReactNode {
  const [isPlacing, setPlacing] = useState(false);
  const linkLabel = t('Map link or coordinates');
  const hasStreets = useHasStreets();
  const locate = useTask(findMe, { onDone: placeWithoutLink });

  function placeWithoutLink(place: Place): void {
    mapLink.onChangeText('');
    change('pin')(place);
  }

  return (
    <Column gap="sm">
      <TextField
        {...mapLink}
        aria-label={linkLabel}
        // The message beneath it may be behind the keyboard.
        label={mapLink.error ? t('No position in this link') : linkLabel}
        hint={t('Copy it from any map.')}
        error={mapLink.error ?? errors.pin?.message}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={2000}
      />
      <Row wrap>
        {hasStreets && (
          <Action
            grow
            kind="tonal"
            icon={mapMarker}
            label={pin ? t('Move the pin') : t('Place the pin')}
            onPress={() => setPlacing(true)}
          />
        )}
        <Action
          grow
          kind={hasStreets ? 'outline' : 'tonal'}
          icon={crosshairsGps}
          label={t('I’m here now')}
          isBusy={locate.isBusy}
          onPress={locate.run}
        />
      </Row>
      {pin && <PinPreview cityId={city.id} name={name.trim() || t('Your court')} pin={pin} />}
      {isPlacing && (
        <PinPlacer
          city={city}
          courtId={courtId}
          pin={pin}
          onPlace={placeWithoutLink}
          onClose={() => setPlacing(false)}
        />
      )}
    </Column>
  );
}
