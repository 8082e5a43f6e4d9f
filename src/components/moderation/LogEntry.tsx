/** One thing that an operator did. */
import type { LoggedAction } from '@core/api/moderation';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted, formatWhen } from '@/services/format';
import { Column, Panel, AppText } from '../common';

interface Props {
  action: LoggedAction;
}

export default function LogEntry({
  action: { text, note, operatorName, createdAt },
}: Props): ReactNode {
  const when = formatWhen(createdAt, useAccount().city.timeZone);
  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="titleMedium">{text}</AppText>
        {note ? <AppText>{note}</AppText> : null}
        <AppText variant="bodySmall" tone="muted">
          {dotted(operatorName ?? t('Server command'), when)}
        </AppText>
      </Column>
    </Panel>
  );
}
