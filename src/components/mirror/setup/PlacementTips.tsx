import { t } from '@core/language';
import cellphone from '@iconify-icons/mdi/phone-rotate-landscape';
import human from '@iconify-icons/mdi/human-male-height';
import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import type { ReactNode } from 'react';
import { ItemRow, Panel } from '@/components/common';

export default function PlacementTips(): ReactNode {
  return (
    <Panel>
      <ItemRow
        icon={cellphone}
        title={t('Prop the phone behind you')}
        detail={t(
          'On its side by the back fence, waist high or more, with the back camera toward the net.',
        )}
      />
      <ItemRow
        icon={human}
        title={t('Fit the whole baseline in')}
        detail={t('It has to see you from head to toe. When you change ends, take it along.')}
      />
      <ItemRow
        icon={shieldLock}
        title={t('Nothing is recorded')}
        detail={t('No picture or sound leaves this device. Only your strokes are saved.')}
      />
    </Panel>
  );
}
