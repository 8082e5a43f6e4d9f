/** The best rated courts first or, once the device has been located, the nearest. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { findMe } from '@/services/courts/myPlace';
import { ChipChoices, optionsFrom } from '../../common';

interface Props {
  isNearestFirst: boolean;
  onChange: (isNearestFirst: boolean) => void;
}

export default function CourtOrder({ isNearestFirst, onChange }: Props): ReactNode {
  const locate = useTask(findMe, { onDone: () => onChange(true) });
  return (
    <ChipChoices
      label={t('sort::Order')}
      options={optionsFrom({
        rating: t('Best rated'),
        distance: locate.isBusy ? t('Locating…') : t('Nearest'),
      })}
      value={isNearestFirst ? 'distance' : 'rating'}
      onChange={(order) => (order === 'distance' ? locate.run() : onChange(false))}
    />
  );
}
