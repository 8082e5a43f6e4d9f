/** A child's name, age, band and standing. */
import { BAND_NAMES, bandForAge } from '@core/age';
import type { Child } from '@core/api/guardians';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { Column, ItemRow } from '../common';
import StandingTag from './StandingTag';

interface Props {
  child: Child;
}

export default function ChildRow({ child: { name, age, standing } }: Props): ReactNode {
  return (
    <ItemRow
      person={{ name, photoId: null }}
      title={name}
      detail={dotted(t('Aged {age}', { age }), BAND_NAMES[bandForAge(age)])}
      end={
        <Column>
          <StandingTag standing={standing} />
        </Column>
      }
    />
  );
}
