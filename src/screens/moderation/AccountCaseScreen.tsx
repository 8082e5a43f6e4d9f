/** An account as an operator sees it, with its reports and what was done about them. */
import { accountModerationApi, type AccountCase } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import {
  Callout,
  DetailFrame,
  Heading,
  ItemRow,
  Panel,
  Row,
  Tag,
  AppText,
} from '@/components/common';
import AccountDecisions from '@/components/moderation/AccountDecisions';
import AppealReply from '@/components/moderation/AppealReply';
import CasePhoto from '@/components/moderation/CasePhoto';
import LogEntry from '@/components/moderation/LogEntry';
import AccountRow from '@/components/moderation/AccountRow';
import ReportTile from '@/components/moderation/ReportTile';
import { describeStoreAge } from '@/services/moderation/words';
import StandingTag from '@/components/youth/StandingTag';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { imageSource } from '@/services/api/client';
import { dotted, formatDay } from '@/services/format';

function Identity({ account }: { account: AccountCase }): ReactNode {
  const { id, name, childCount, disputedAge } = account;
  return (
    <Panel>
      <ItemRow person={{ name, photoId: null }} title={name} detail={account.address} />
      {account.hasPhoto && (
        <CasePhoto
          label={t('Profile photo')}
          source={imageSource(accountModerationApi.photo, { params: { id } })}
        />
      )}
      <AppText tone="muted">
        {dotted(t('Born {day}', { day: formatDay(account.birthDate) }), account.cityName)}
      </AppText>
      <Row wrap>
        <StandingTag standing={account.standing} />
        {account.pool === 'youth' && <Tag tone="ball" label={t('Youth')} />}
        {account.isOperator && <Tag label={t('Operator')} />}
        {childCount > 0 && (
          <Tag
            label={t('Guardian of {count, plural, one {# child} other {# children}}', {
              count: childCount,
            })}
          />
        )}
      </Row>
      <Callout tone="caution" text={disputedAge && describeStoreAge(disputedAge)} />
      {account.guardian && <AccountRow account={account.guardian} detail={t('Guardian')} />}
    </Panel>
  );
}

export default function AccountCaseScreen({
  route: { params },
}: ScreenProps<'AccountCase'>): ReactNode {
  return (
    <DetailFrame
      title={t('Account')}
      source={useServerData(accountModerationApi.account, { params })}
    >
      {(account) => (
        <>
          <Identity account={account} />
          {account.appeal && (
            <Panel title={t('Their message')}>
              <AppealReply appeal={account.appeal} />
            </Panel>
          )}
          <AccountDecisions account={account} />
          {account.reports.length > 0 && <Heading>{t('Reports against them')}</Heading>}
          {account.reports.map((report) => (
            <ReportTile key={report.id} report={report} />
          ))}
          {account.actions.length > 0 && <Heading>{t('What was done')}</Heading>}
          {account.actions.map((action) => (
            <LogEntry key={action.id} action={action} />
          ))}
        </>
      )}
    </DetailFrame>
  );
}
