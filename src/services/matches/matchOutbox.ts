import { matchesApi } from '@core/api/matches';
import { call } from '../api/client';
import { outboxFor } from '../outbox/outboxFor';
import { formOf, type ReadyMatch } from './matchDraft';

export const matchOutbox = outboxFor('match', (match: ReadyMatch, logId) =>
  call(matchesApi.log, { body: { ...formOf(match), logId } }),
);
