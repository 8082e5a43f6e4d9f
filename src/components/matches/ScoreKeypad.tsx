/** The keys that fill a score's cells. */
import { t } from '@core/language';
import { pressDigit, pressErase, pressNext, type ScoreDraft } from '@core/scoring';
import backspace from '@iconify-icons/mdi/backspace-outline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '@/hooks';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Row, Tappable, AppText } from '../common';

interface Props {
  draft: ScoreDraft;
  onChange: (draft: ScoreDraft) => void;
}

type Key = number | 'next' | 'erase';

const PHONE_LAYOUT: Key[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['next', 0, 'erase'],
];

/** For a window too short to show the cells above four rows of keys. */
const FLAT_LAYOUT: Key[][] = [
  [0, 1, 2, 3, 4, 'erase'],
  [5, 6, 7, 8, 9, 'next'],
];

function labelOf(key: Key): string {
  if (key === 'next') return t('keypad::Next');
  return key === 'erase' ? t('Erase') : String(key);
}

export default function ScoreKeypad({ draft, onChange }: Props): ReactNode {
  const colors = useColors();
  const isFlat = useIsShort();

  function press(key: Key): ScoreDraft {
    if (key === 'next') return pressNext(draft);
    return key === 'erase' ? pressErase(draft) : pressDigit(draft, key);
  }

  const ref = useHardwareKeys((key) => {
    if (/^\d$/.test(key)) onChange(press(Number(key)));
    if (key === 'Backspace') onChange(press('erase'));
  });

  const gap = isFlat ? 'xs' : 'sm';
  return (
    <View ref={ref} style={{ gap: space[gap] }} role="group" aria-label={t('Score keypad')}>
      {(isFlat ? FLAT_LAYOUT : PHONE_LAYOUT).map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key) => (
            <Tappable
              key={key}
              aria-label={labelOf(key)}
              onPress={() => onChange(press(key))}
              style={[styles.key, { backgroundColor: colors.surface }]}
            >
              {key === 'erase' ? (
                <SvgIcon icon={backspace} size={22} />
              ) : (
                <AppText
                  variant={key === 'next' ? 'titleSmall' : 'titleLarge'}
                  maxFontSizeMultiplier={1.3}
                  selectable={false}
                >
                  {labelOf(key)}
                </AppText>
              )}
            </Tappable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: TOUCH_SIZE + space.sm,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
