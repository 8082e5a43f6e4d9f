import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Area, Sweep } from '../area';
import { answeredRequests } from './tables';

const ANSWERS_KEPT_DAYS = 3;

const forgetOldAnswers: Sweep = ({ db, now }) =>
  db
    .delete(answeredRequests)
    .where(lt(answeredRequests.answeredAt, subDays(now, ANSWERS_KEPT_DAYS)));

export const repeatsArea: Area = { routes: [], sweeps: [forgetOldAnswers] };
