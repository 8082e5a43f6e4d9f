/** What a guardian can count on. */
import { t } from '@core/language';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import bell from '@iconify-icons/mdi/bell-outline';
import eye from '@iconify-icons/mdi/eye-outline';
import pause from '@iconify-icons/mdi/pause-circle-outline';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { SvgIcon, Panel, Row, AppText } from '../common';

const SAFEGUARDS = [
  { icon: accountGroup, text: 'Youth only find and chat with other youth accounts.' },
  {
    icon: eye,
    text: 'You can read their contacts, chats, matches and schedule, and they know it.',
  },
  { icon: bell, text: 'We tell you when they agree to meet someone.' },
  { icon: pause, text: 'You can revoke access or delete the account at any time.' },
];

export default function Safeguards(): ReactNode {
  const colors = useColors();
  return (
    <Panel title={t('How youth accounts work')}>
      {SAFEGUARDS.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <SvgIcon icon={icon} color={colors.primary} />
          <AppText grow>{text}</AppText>
        </Row>
      ))}
    </Panel>
  );
}
