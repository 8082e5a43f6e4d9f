/** The crown that marks who won. */
import { t } from '@core/language';
import crown from '@iconify-icons/mdi/crown';
import type { ReactNode } from 'react';
import { Tag } from '../common';

export default function WinnerTag(): ReactNode {
  return <Tag tone="ball" icon={crown} label={t('Winner')} />;
}
