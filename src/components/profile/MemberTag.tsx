import { t } from '@core/language';
import starFourPoints from '@iconify-icons/mdi/star-four-points';
import type { ReactNode } from 'react';
import { Tag } from '../common';

export default function MemberTag(): ReactNode {
  return <Tag tone="ball" icon={starFourPoints} label={t('Club member')} />;
}
