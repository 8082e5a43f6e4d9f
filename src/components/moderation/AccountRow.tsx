/** An account in a report or a list, leading to its page unless it was deleted. */
import type { AccountSummary } from '@core/api/moderation';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';
import { Column, ItemRow } from '../common';
import StandingTag from '../youth/StandingTag';

interface Props {
  account: AccountSummary;
  detail: string;
}

export default function AccountRow({
  account: { id, name, pool, standing },
  detail,
}: Props): ReactNode {
  const navigation = useNavigation<ScreenProps<'Operator'>['navigation']>();
  return (
    <ItemRow
      person={{ name, photoId: null }}
      title={name}
      detail={dotted(detail, pool === 'youth' && t('Youth'))}
      end={
        standing === 'active' ? undefined : (
          <Column>
            <StandingTag standing={standing} />
          </Column>
        )
      }
      onPress={standing === 'deleted' ? undefined : () => navigation.push('AccountCase', { id })}
    />
  );
}
