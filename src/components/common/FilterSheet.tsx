/** A chip that counts a list's filters, and opens them in a bottom sheet. */
import { t } from '@core/language';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState, type ReactNode } from 'react';
import Action from './Action';
import ChoiceChip from './fields/ChoiceChip';
import Row from './Row';
import Sheet from './Sheet';

interface Props {
  count: number;
  /** Of the button that closes the sheet. */
  doneLabel: string;
  onReset: () => void;
  children: ReactNode;
}

export default function FilterSheet({ count, doneLabel, onReset, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ChoiceChip
        icon={tune}
        label={count > 0 ? t('Filters · {count}', { count }) : t('Filters')}
        selected={count > 0}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('Filters')} isOpen={isOpen} onClose={() => setOpen(false)}>
        {children}
        <Row>
          <Action kind="outline" label={t('Reset')} onPress={onReset} />
          <Action grow label={doneLabel} onPress={() => setOpen(false)} />
        </Row>
      </Sheet>
    </>
  );
}
