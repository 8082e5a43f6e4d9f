/** Asks why something is being reported, and sends it to the operator's queue. */
import { REPORT_REASON_NAMES, reportForm, type ReportForm } from '@core/api/reports';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useSheetGuard } from '@/hooks/useLeaveGuard';
import { useServerForm } from '@/hooks/useServerForm';
import { toast } from '@/stores/prompts';
import ChipChoices from './fields/ChipChoices';
import FormText from './fields/FormText';
import { optionsFrom } from './fields/options';
import SubmitAction from './SubmitAction';

export interface Report {
  title: string;
  send: (body: ReportForm) => Promise<unknown>;
}

interface Props {
  send: Report['send'];
  onSent: () => void;
}

export default function ReportFields({ send, onSent }: Props): ReactNode {
  const form = useServerForm(reportForm, { details: '' }, async (body): Promise<void> => {
    await send(body);
    onSent();
    toast(t('Thank you. We’ll look at your report.'));
  });
  useSheetGuard(Boolean(form.formState.dirtyFields.details));
  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipChoices
            label={t('What’s wrong?')}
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
        label={t('Details (optional)')}
        hint={t('They won’t learn who reported it.')}
        multiline
      />
      <SubmitAction form={form} label={t('Send report')} />
    </>
  );
}
