import { matchesApi } from '@core/api/matches';
import { refreshServerData } from '../api/cache';
import { call } from '../api/client';
import { outboxFor } from '../outbox/outboxFor';
import { formOf, type ReadyMatch } from './matchDraft';

export const matchOutbox = outboxFor('match', async (match: ReadyMatch, logId) => {
  const receipt = await call(matchesApi.log, { body: { ...formOf(match), logId } });
  void refreshServerData();
  return receipt;
});
