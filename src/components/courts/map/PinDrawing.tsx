/** A court on the map with its name, or several with their number. */
import {
  LABEL,
  LABEL_LINE,
  labelLines,
  PIN_SIZE,
  type PinGroup,
} from '@/services/courts/pinLayout';
import { radius, space, useColors } from '@/theme';
import tennis from '@iconify-icons/mdi/tennis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SvgIcon } from '../../common';

interface Props {
  group: PinGroup;
  isChosen: boolean;
}

export default function PinDrawing({
  group: { courts, count, labelSide },
  isChosen,
}: Props): ReactNode {
  const colors = useColors();
  const [fill, ink] = isChosen ? [colors.ball, colors.onBall] : [colors.primary, colors.onPrimary];
  const raised = { boxShadow: colors.cardShadow };
  // Both sides keep their room, so that the disc stays in the middle.
  const side = (which: PinGroup['labelSide']): ReactNode => (
    <View style={[styles.side, which === 'above' && styles.above]}>
      {labelSide === which && (
        <View style={[styles.label, raised, { backgroundColor: colors.surface }]}>
          {labelLines(courts[0].name).map((line, index) => (
            <AppText
              key={index}
              centred
              variant="labelSmall"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.line}
            >
              {line}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
  return (
    <View collapsable={false} style={styles.pin}>
      {side('above')}
      <View
        style={[
          styles.disc,
          raised,
          { backgroundColor: fill, borderColor: isChosen ? ink : colors.surface },
        ]}
      >
        {count === 1 ? (
          <SvgIcon icon={tennis} size={16} color={ink} />
        ) : (
          <AppText variant="labelMedium" allowFontScaling={false} style={{ color: ink }}>
            {count}
          </AppText>
        )}
      </View>
      {side('below')}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  side: { height: LABEL.height, maxWidth: LABEL.width },
  above: { justifyContent: 'flex-end' },
  label: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: space.xs + 2 },
  line: { lineHeight: LABEL_LINE },
  disc: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
