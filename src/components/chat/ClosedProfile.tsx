/** In place of a profile that is out of reach. A hidden player can invite, so they can be blocked here. */
import { notFound } from '@core/api/errors';
import { t } from '@core/language';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import PlayerSafetyMenu from './PlayerSafetyMenu';
import { PageFrame, StatusMessage } from '../common';

interface Props {
  id: string;
}

export default function ClosedProfile({ id }: Props): ReactNode {
  return (
    <PageFrame title={t('Player')} actions={<PlayerSafetyMenu player={{ id }} />}>
      <StatusMessage
        icon={lockOutline}
        title={notFound('player').reason}
        message={t(
          'Their profile may be private. If they are bothering you, block or report them from the menu above.',
        )}
      />
    </PageFrame>
  );
}
