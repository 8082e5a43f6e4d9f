/** A flag that opens the report sheet. */
import type { ReportForm } from '@core/api/reports';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useState, type ReactNode } from 'react';
import IconAction from './IconAction';
import ReportSheet from './ReportSheet';

interface Props {
  title: string;
  color?: string;
  send: (body: ReportForm) => Promise<unknown>;
}

export default function ReportAction({ color, ...report }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconAction
        icon={flagOutline}
        label={report.title}
        color={color}
        onPress={() => setOpen(true)}
      />
      <ReportSheet {...report} isOpen={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
