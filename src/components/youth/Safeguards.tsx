/** What a guardian can count on. */
import { t } from '@core/language';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import bell from '@iconify-icons/mdi/bell-outline';
import eye from '@iconify-icons/mdi/eye-outline';
import pause from '@iconify-icons/mdi/pause-circle-outline';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { SvgIcon, Panel, Row, AppText } from '../common';

const safeguards = () => [
  { icon: accountGroup, text: t('Youth only find and chat with other youth accounts.') },
  {
    icon: eye,
    text: t('You can read their contacts, chats, matches and schedule, and they know it.'),
  },
  { icon: bell, text: t('We tell you when they agree to meet someone.') },
  { icon: pause, text: t('You can revoke access or delete the account at any time.') },
];

export default function Safeguards(): ReactNode {
  const colors = useColors();
  return (
    <Panel title={t('How youth accounts work')}>
      {safeguards().map(({ icon, text }) => (
        <Row key={text} gap="md">
          <SvgIcon icon={icon} color={colors.primary} />
          <AppText grow>{text}</AppText>
        </Row>
      ))}
    </Panel>
  );
}
