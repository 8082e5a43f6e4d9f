import { noticesApi } from '@core/api/notices';
import { NOTICES_KEPT_DAYS } from '@core/notices';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Area, Sweep } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { markNoticesSeen } from '../seen';
import { noticeMailJobs, queueNoticeMail } from './mail';
import { listNotices, loadUnseenNotices } from './read';
import { notices } from './tables';

const dropOldNotices: Sweep = ({ db, now }) =>
  db.delete(notices).where(lt(notices.createdAt, subDays(now, NOTICES_KEPT_DAYS)));

export const noticesArea: Area = {
  routes: [
    route(noticesApi.list, (ctx, { viewer, query }) => listNotices(ctx, viewer, query.cursor)),
    route(noticesApi.unseen, (ctx, { viewer }) => loadUnseenNotices(ctx, viewer)),
    route(noticesApi.markSeen, (ctx, { viewer, body }) =>
      finished(markNoticesSeen(ctx, viewer.id, body.ids)),
    ),
  ],
  jobs: noticeMailJobs,
  sweeps: [queueNoticeMail, dropOldNotices],
};
