/** A button that counts what the header has no room for, and lists everything pending with its answers. */
import { t } from '@core/language';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/services/format';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { Column, ItemRow, Panel, Sheet, SvgIcon, Tag, Tappable } from '../common';
import type { Pending } from './pending';

interface Props {
  pending: Pending[];
  /** How many of them the header doesn't show. */
  more: number;
}

export default function PendingSheet({ pending, more }: Props): ReactNode {
  const { onCourt } = useColors();
  const [isOpen, setOpen] = useState(false);
  // Whichever of its buttons opens another screen, the sheet must not stay on top of it.
  if (!useIsFocused() && isOpen) setOpen(false);
  const count = more > 0 && `+${more}`;
  return (
    <>
      <Tappable
        aria-label={dotted(t('Waiting for you'), count)}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {count ? (
          <Tag tone="ball" label={count} />
        ) : (
          <SvgIcon icon={dotsHorizontal} color={onCourt} />
        )}
      </Tappable>
      <Sheet title={t('Waiting for you')} isOpen={isOpen} onClose={() => setOpen(false)}>
        {pending.map(({ id, answers, ...row }) => (
          <Panel key={id} tight>
            <ItemRow {...row} />
            {answers && (
              <Column gap="xs" style={styles.answers}>
                {answers}
              </Column>
            )}
          </Panel>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.sm + 2,
  },
  answers: { paddingBottom: space.md },
});
