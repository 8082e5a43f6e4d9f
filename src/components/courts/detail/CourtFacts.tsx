/** What a court is: its name, rating, features, price and offer. */
import type { CourtDetail } from '@core/api/courtShapes';
import { courtFeatures, isOpenAt } from '@core/courts';
import { t } from '@core/language';
import tagOutline from '@iconify-icons/mdi/tag-outline';
import type { ReactNode } from 'react';
import { formatOffer } from '@/services/courts/format';
import { Callout, Column, Panel, Row, Tag, AppText } from '../../common';
import PriceLine from '../PriceLine';
import RatingLine from '../RatingLine';

interface Props {
  court: CourtDetail;
}

export default function CourtFacts({ court }: Props): ReactNode {
  const isOpen = isOpenAt(court.hours, court.city.timeZone, new Date());
  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="headlineSmall" role="heading" aria-level={2}>
          {court.name}
        </AppText>
        <Row wrap gap="md">
          <RatingLine court={court} />
          {court.hours.length > 0 && (
            <AppText variant="labelLarge" tone={isOpen ? 'accent' : 'muted'}>
              {isOpen ? t('Open now') : t('Closed now')}
            </AppText>
          )}
        </Row>
      </Column>
      <Row wrap>
        {courtFeatures(court).map((feature) => (
          <Tag key={feature} label={feature} />
        ))}
      </Row>
      {court.about ? <AppText>{court.about}</AppText> : null}
      <PriceLine court={court} />
      <Callout tone="ball" icon={tagOutline} text={court.offer && formatOffer(court.offer)} />
    </Panel>
  );
}
