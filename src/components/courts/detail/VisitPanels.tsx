/** Where a court is, and when it is open. */
import type { CourtDetail } from '@core/api/courtShapes';
import { metresBetween, writePeriod } from '@core/courts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useMyPlace } from '@/services/courts/myPlace';
import { formatDistance } from '@/services/courts/units';
import { Column, Panel, Row, AppText } from '../../common';
import PinPreview from '../map/PinPreview';

interface Props {
  court: CourtDetail;
}

export default function VisitPanels({
  court: { name, address, pin, city, hours },
}: Props): ReactNode {
  const { place } = useMyPlace();
  const distance = formatDistance(metresBetween(place ?? city, pin));
  return (
    <>
      <Panel title={t('Where')}>
        <PinPreview cityId={city.id} name={name} pin={pin} />
        <Column>
          <AppText variant="bodyLarge" selectable>
            {address}
          </AppText>
          <AppText tone="muted">
            {place
              ? t('{distance} from you', { distance })
              : t('{distance} from the centre of {city}', { distance, city: city.name })}
          </AppText>
        </Column>
      </Panel>
      {hours.length > 0 && (
        <Panel title={t('Opening hours')}>
          {hours.map((period, index) => {
            const { days, times } = writePeriod(period);
            return (
              <Row key={index}>
                <AppText grow>{days}</AppText>
                <AppText variant="labelLarge">{times}</AppText>
              </Row>
            );
          })}
        </Panel>
      )}
    </>
  );
}
