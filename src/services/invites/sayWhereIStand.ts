import { invitesApi } from '@core/api/invites';
import { t } from '@core/language';
import { toast } from '@/stores/prompts';
import { call } from '../api/client';
import { answerOutcome } from './gameWords';

/** After an answer that was taken: only the server knows whether a yes got a place or has to wait. */
export async function sayWhereIStand(id: string): Promise<void> {
  toast(
    await call(invitesApi.get, { params: { id } }).then(
      ({ me }) => answerOutcome(me?.answer ?? 'declined'),
      () => t('Your answer was sent.'),
    ),
  );
}
