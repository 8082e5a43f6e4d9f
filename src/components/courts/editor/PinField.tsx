/** A court's pin: from where the device is, from a map link or, on a map with streets, placed by hand. */
import type { City } from '@core/api/cities';
import { t } from '@core/language';
import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { useState, type ReactNode } from 'react';
import { useTask } from '@/hooks';
import { useHasStreets } from '@/hooks/courts/useHasStreets';
import { findMe } from '@/services/courts/myPlace';
import { Action, Column, FieldMessage, Row } from '../../common';
import PinPreview from '../map/PinPreview';
import type { Editing } from './editing';
import MapLinkField from './MapLinkField';
import PinPlacer from './PinPlacer';

interface Props extends Editing {
  city: City;
  courtId?: string;
}

export default function PinField({
  value: { name, pin },
  errors,
  change,
  city,
  courtId,
}: Props): ReactNode {
  const [isPlacing, setPlacing] = useState(false);
  const hasStreets = useHasStreets();
  const locate = useTask(findMe, { onDone: change('pin') });
  return (
    <Column gap="sm">
      {pin && <PinPreview cityId={city.id} name={name.trim() || t('Your court')} pin={pin} />}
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
      <MapLinkField onPlace={change('pin')} />
      <FieldMessage error={errors.pin?.message} />
      {isPlacing && (
        <PinPlacer
          city={city}
          courtId={courtId}
          pin={pin}
          onPlace={change('pin')}
          onClose={() => setPlacing(false)}
        />
      )}
    </Column>
  );
}
