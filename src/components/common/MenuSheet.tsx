/** A menu that can turn into a report. It is one sheet, as iOS may not open one while another closes. */
import { useState, type ReactNode } from 'react';
import ReportFields, { type Report } from './ReportFields';
import Sheet from './Sheet';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  report: Report;
  children: (startReport: () => void) => ReactNode;
}

export default function MenuSheet({ title, isOpen, onClose, report, children }: Props): ReactNode {
  const [isReporting, setReporting] = useState(false);

  function close(): void {
    onClose();
    setReporting(false);
  }

  return (
    <Sheet title={isReporting ? report.title : title} isOpen={isOpen} onClose={close}>
      {isReporting ? (
        <ReportFields send={report.send} onSent={close} />
      ) : (
        children(() => setReporting(true))
      )}
    </Sheet>
  );
}
