/** Calls or writes to a manager or an organiser, in the device's own apps. */
import type { Contact } from '@core/api/contactDetails';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import emailOutline from '@iconify-icons/mdi/email-outline';
import openInNew from '@iconify-icons/mdi/open-in-new';
import phoneOutline from '@iconify-icons/mdi/phone-outline';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { dotted } from '@/services/format';
import Action from './Action';
import Column from './Column';
import Row from './Row';
import AppText from './AppText';

interface Props {
  contact: Contact;
  /** Of the e-mail. */
  subject: string;
  bookingUrl?: string;
}

export default function ContactButtons({
  contact: { phone, email },
  subject,
  bookingUrl,
}: Props): ReactNode {
  const open = useTask((url: string) =>
    openURL(url).catch(() => {
      throw new Refusal('invalid', t('This device has no app for that. Copy the contact instead.'));
    }),
  );
  return (
    <Column gap="sm">
      {bookingUrl ? (
        <Action
          kind="tonal"
          icon={openInNew}
          label={t('Book online')}
          onPress={() => open.run(bookingUrl)}
        />
      ) : null}
      <Row>
        {phone !== '' && (
          <Action
            grow
            kind="tonal"
            icon={phoneOutline}
            label={t('Call')}
            onPress={() => open.run(`tel:${phone.replaceAll(' ', '')}`)}
          />
        )}
        {email !== '' && (
          <Action
            grow
            kind="tonal"
            icon={emailOutline}
            label={t('Write')}
            onPress={() => open.run(`mailto:${email}?subject=${encodeURIComponent(subject)}`)}
          />
        )}
      </Row>
      <AppText selectable centred variant="bodySmall" tone="muted">
        {dotted(bookingUrl && new URL(bookingUrl).host, phone, email)}
      </AppText>
    </Column>
  );
}
