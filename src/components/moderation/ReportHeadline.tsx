/** Why something was reported, what it is, whose, and when. */
import type { ReportSummary } from '@core/api/moderation';
import { REPORT_REASON_NAMES } from '@core/api/reports';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted, formatWhen } from '@/services/format';
import { Column, ItemRow, Tag } from '../common';
import { SUBJECT_WORDING } from '@/services/moderation/words';

interface Props {
  report: ReportSummary;
}

export default function ReportHeadline({ report }: Props): ReactNode {
  const { reason, subject, accused, createdAt, concernsYouth, isOpen } = report;
  const when = formatWhen(createdAt, useAccount().city.timeZone);
  return (
    <ItemRow
      title={REPORT_REASON_NAMES[reason]}
      detail={dotted(SUBJECT_WORDING[subject].name, accused?.name, when)}
      end={
        <Column>
          {isOpen ? (
            concernsYouth && <Tag tone="ball" label={t('Youth')} />
          ) : (
            <Tag label={t('report::Closed')} />
          )}
        </Column>
      }
    />
  );
}
