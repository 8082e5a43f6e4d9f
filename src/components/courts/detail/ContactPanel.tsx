/** How to book: the manager's booking page, phone and e-mail or, for a youth, their guardian. */
import type { CourtDetail } from '@core/api/courtShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ContactButtons, Panel, AppText } from '../../common';
import AskGuardianAction from '../../accounts/AskGuardianAction';

interface Props {
  court: CourtDetail;
}

export default function ContactPanel({ court }: Props): ReactNode {
  const { id, name, contact, bookingUrl, hasManager } = court;
  const { pool } = useAccount();
  if (!hasManager) return null;
  if (pool === 'youth') {
    return (
      <Panel title={t('Want to play here?')}>
        <AppText tone="muted">
          {t('Your guardian gets the manager’s contact, and can book for you.')}
        </AppText>
        <AskGuardianAction subject="court" subjectId={id} />
      </Panel>
    );
  }
  // Withheld across a block, which the one who is blocked isn't told of.
  if (!contact) return null;
  return (
    <Panel title={court.isMine ? t('How players reach you') : t('Contact the manager')}>
      {contact.phone || contact.email ? (
        <ContactButtons
          contact={contact}
          bookingUrl={bookingUrl}
          subject={t('Playing at {court}', { court: name })}
        />
      ) : (
        <AppText tone="muted">{t('The manager hasn’t added a contact yet.')}</AppText>
      )}
    </Panel>
  );
}
