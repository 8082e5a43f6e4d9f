/** A round button that counts a list's filters, and opens them in a bottom sheet. */
import { t } from '@core/language';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import Action from './Action';
import CountBadge from './CountBadge';
import Row from './Row';
import Sheet from './Sheet';
import SheetActions from './SheetActions';
import SvgIcon from './SvgIcon';
import Tappable from './Tappable';

interface Props {
  /** The value of each filter. Those that are truthy are counted. */
  values: unknown[];
  /** Of the button that closes the sheet. */
  doneLabel: string;
  onReset: () => void;
  children: ReactNode;
}

export default function FilterSheet({ values, doneLabel, onReset, children }: Props): ReactNode {
  const { outline, primaryContainer } = useColors();
  const [isOpen, setOpen] = useState(false);
  const count = values.filter(Boolean).length;
  return (
    <>
      <Tappable
        aria-label={count > 0 ? t('Filters · {count}', { count }) : t('Filters')}
        onPress={() => setOpen(true)}
        style={[
          styles.button,
          { borderColor: outline },
          count > 0 && { backgroundColor: primaryContainer },
        ]}
      >
        <SvgIcon icon={tune} size={20} />
        <CountBadge count={count} style={styles.count} />
      </Tappable>
      <Sheet title={t('Filters')} isOpen={isOpen} onClose={() => setOpen(false)}>
        {children}
        <SheetActions>
          <Row>
            <Action kind="outline" label={t('Reset')} onPress={onReset} />
            <Action grow label={doneLabel} onPress={() => setOpen(false)} />
          </Row>
        </SheetActions>
      </Sheet>
    </>
  );
}

// As high as the segments beside it, with their border.
const SIZE = TOUCH_SIZE + 2;

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
});
