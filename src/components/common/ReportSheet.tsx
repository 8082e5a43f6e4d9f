/** Asks why something is being reported, and sends it to the operator's queue. */
import { REPORT_REASON_NAMES, reportForm, type ReportForm } from '@core/api/reports';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useServerForm } from '@/hooks';
import { toast } from '@/stores/prompts';
import ChipChoices from './fields/ChipChoices';
import FormText from './fields/FormText';
import { optionsFrom } from './fields/options';
import Sheet from './Sheet';
import SubmitAction from './SubmitAction';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  send: (body: ReportForm) => Promise<unknown>;
}

export default function ReportSheet({ send, ...sheet }: Props): ReactNode {
  const form = useServerForm(reportForm, { details: '' }, async (body): Promise<void> => {
    await send(body);
    sheet.onClose();
    toast('Thank you. We’ll look at your report.');
  });
  return (
    <Sheet {...sheet}>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipChoices
            label="What’s wrong?"
            options={optionsFrom(REPORT_REASON_NAMES)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        control={form.control}
        name="details"
        label="Details (optional)"
        hint="They won’t learn who reported it."
        multiline
      />
      <SubmitAction form={form} label="Send report" />
    </Sheet>
  );
}
