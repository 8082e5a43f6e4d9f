/** One report, what surrounds it, and what can be done about it. */
import { moderationApi, type ReportCase } from '@core/api/moderation';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Column, DetailFrame, Panel, AppText } from '@/components/common';
import CasePhoto from '@/components/moderation/CasePhoto';
import Decision from '@/components/moderation/Decision';
import AccountRow from '@/components/moderation/AccountRow';
import ReportHeadline from '@/components/moderation/ReportHeadline';
import { SUBJECT_WORDING } from '@/services/moderation/words';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call, imageSource } from '@/services/api/client';
import { dotted } from '@/services/format';

function decisions({ id, subject, isOpen }: ReportCase): ReactNode {
  if (!isOpen) return null;
  const { removal, effect } = SUBJECT_WORDING[subject];
  return (
    <>
      <Decision
        kind="danger"
        label={removal}
        effect={`${effect} ${t('Every report about it is closed.')}`}
        send={(body) => call(moderationApi.removeContent, { params: { id }, body })}
      />
      <Decision
        label={t('Close report')}
        effect={t('What was reported stays as it is.')}
        send={(body) => call(moderationApi.closeReport, { params: { id }, body })}
      />
    </>
  );
}

export default function ReportCaseScreen({
  route: { params },
}: ScreenProps<'ReportCase'>): ReactNode {
  return (
    <DetailFrame
      title={t('noun::Report')}
      source={useServerData(moderationApi.report, { params })}
      footer={decisions}
    >
      {(report) => (
        <>
          <Panel>
            <ReportHeadline report={report} />
            {report.excerpt ? (
              <AppText variant="bodyLarge" selectable>
                “{report.excerpt}”
              </AppText>
            ) : null}
            {report.photoIds.map((photoId, at) => (
              <CasePhoto
                key={photoId}
                label={t('Reported photo {number}', { number: at + 1 })}
                source={imageSource(moderationApi.reportedPhoto, {
                  params: { ...params, photoId },
                })}
              />
            ))}
          </Panel>
          <Panel>
            {report.accused && (
              <AccountRow
                account={report.accused}
                detail={t('Reported {count, plural, one {once} other {# times}}', {
                  count: report.otherReports + 1,
                })}
              />
            )}
            {report.reporter ? (
              <AccountRow account={report.reporter} detail={t('Sent the report')} />
            ) : (
              <AppText tone="muted">
                {t('Letcord noticed this by itself. The account’s page lists all of its matches.')}
              </AppText>
            )}
            {report.details ? <AppText selectable>“{report.details}”</AppText> : null}
          </Panel>
          {report.context.length > 0 && (
            <Panel title={t('Context')}>
              {report.context.map(({ label, text, isReported }, index) => (
                <Column key={index}>
                  <AppText variant="labelLarge" tone={isReported ? 'error' : 'muted'}>
                    {dotted(label, isReported && t('content::Reported'))}
                  </AppText>
                  <AppText selectable>{text}</AppText>
                </Column>
              ))}
            </Panel>
          )}
        </>
      )}
    </DetailFrame>
  );
}
