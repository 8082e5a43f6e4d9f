/** A report in the queue, or among those against an account. */
import type { ReportSummary } from '@core/api/moderation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Panel, AppText } from '../common';
import ReportHeadline from './ReportHeadline';

interface Props {
  report: ReportSummary;
}

export default function ReportTile({ report }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('ReportCase', { id: report.id })}>
      <ReportHeadline report={report} />
      {report.excerpt ? <AppText numberOfLines={2}>“{report.excerpt}”</AppText> : null}
    </Panel>
  );
}
