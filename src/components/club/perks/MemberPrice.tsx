/** What a member pays, beside the full price if that is more. */
import { t } from '@core/language';
import { formatMoney, percentOff, type Money } from '@core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Row, Tag, AppText } from '../../common';

interface Props {
  full: Money | null;
  percent: number;
  format?: (price: Money) => string;
}

export default function MemberPrice({ full, percent, format = formatMoney }: Props): ReactNode {
  const reduced = full && percentOff(full, percent);
  return (
    <Row wrap style={styles.price}>
      <Tag tone="ball" label={reduced ? format(reduced) : t('{percent}% off', { percent })} />
      {full && reduced?.amount !== full.amount && (
        <AppText tone="muted">{t('instead of {price}', { price: formatMoney(full) })}</AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ price: { marginTop: space.xs, rowGap: 0 } });
