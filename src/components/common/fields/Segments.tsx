/** Segmented buttons that switch between a few views. Paper's are under 44 high and take no count. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import CountBadge from '../CountBadge';
import type { Option } from './options';
import Tappable from '../Tappable';
import AppText from '../AppText';

interface Props<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export default function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { outline, primaryContainer } = useColors();
  return (
    <View role="tablist" aria-label={label} style={[styles.bar, { borderColor: outline }]}>
      {options.map(({ count = 0, ...option }, index) => (
        <Tappable
          key={option.value}
          role="tab"
          aria-label={
            count > 0
              ? t('{label}, {count, plural, other {# new}}', { label: option.label, count })
              : option.label
          }
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            index > 0 && { borderLeftWidth: 1, borderColor: outline },
            option.value === value && { backgroundColor: primaryContainer },
          ]}
        >
          <AppText
            variant="labelLarge"
            centred
            maxFontSizeMultiplier={options.length > 3 ? 1.2 : 1.5}
            style={styles.label}
          >
            {option.label}
          </AppText>
          <CountBadge count={count} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.round, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
});
