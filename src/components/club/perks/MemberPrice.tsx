/** What a member pays, beside the full price. */
import { formatMoney, percentOff, type Money } from '@core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Row, Tag, AppText } from '../../common';

interface Props {
  full: Money | null;
  percent: number;
  /** Such as "an hour". */
  per?: string;
}

export default function MemberPrice({ full, percent, per = '' }: Props): ReactNode {
  return (
    <Row wrap style={styles.price}>
      <Tag
        tone="ball"
        label={full ? `${formatMoney(percentOff(full, percent))} ${per}`.trim() : `${percent}% off`}
      />
      {full && <AppText tone="muted">{`instead of ${formatMoney(full)}`}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({ price: { marginTop: space.xs, rowGap: 0 } });
