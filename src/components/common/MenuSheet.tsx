/** A menu that can turn into a report. It is one sheet, as iOS may not open one while another closes. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import ReportFields, { type Report } from './ReportFields';
import Sheet from './Sheet';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  report: Report;
  children: (startReport: () => void) => ReactNode;
}

/** The row that had a keyboard's focus is gone. */
const takeFocus = (form: View | null): void => form?.focus();

export default function MenuSheet({ title, isOpen, onClose, report, children }: Props): ReactNode {
  const [isReporting, setReporting] = useState(false);

  function close(): void {
    onClose();
    setReporting(false);
  }

  return (
    <Sheet title={isReporting ? report.title : title} isOpen={isOpen} onClose={close}>
      {isReporting ? (
        <View ref={takeFocus} tabIndex={-1} style={styles.form}>
          <ReportFields send={report.send} onSent={close} />
        </View>
      ) : (
        children(() => setReporting(true))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, outlineStyle: 'solid', outlineWidth: 0 },
});
