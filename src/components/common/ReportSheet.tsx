/** A report in a sheet of its own. From a menu, use `MenuSheet`. */
import type { ReactNode } from 'react';
import ReportFields, { type Report } from './ReportFields';
import Sheet from './Sheet';

interface Props extends Report {
  isOpen: boolean;
  onClose: () => void;
}

export default function ReportSheet({ send, ...sheet }: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <ReportFields send={send} onSent={sheet.onClose} />
    </Sheet>
  );
}
