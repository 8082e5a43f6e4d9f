/** Five stars, filled up to a rating. With `onChange` each one is a choice. */
import { MOST_STARS } from '@core/courts';
import { t } from '@core/language';
import star from '@iconify-icons/mdi/star';
import starOutline from '@iconify-icons/mdi/star-outline';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Row, Tappable } from '../../common';

interface Props {
  value: number;
  onChange?: (stars: number) => void;
}

const STEPS = range(1, MOST_STARS + 1);

const formatStars = (count: number): string =>
  t('{count, plural, one {# star} other {# stars}}', { count });

export default function Stars({ value, onChange }: Props): ReactNode {
  const colors = useColors();
  const draw = (step: number, size: number): ReactNode => (
    <SvgIcon
      key={step}
      size={size}
      icon={step <= value ? star : starOutline}
      color={step <= value ? colors.star : colors.outline}
    />
  );
  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={formatStars(value)} style={styles.shown}>
        {STEPS.map((step) => draw(step, 16))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={t('Your rating')} style={styles.choices}>
      {STEPS.map((step) => (
        <Tappable
          key={step}
          role="radio"
          aria-label={formatStars(step)}
          aria-checked={step === value}
          onPress={() => onChange(step)}
        >
          {draw(step, TOUCH_SIZE)}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shown: { gap: 0 }, choices: { justifyContent: 'center' } });
