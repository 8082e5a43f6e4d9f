import { t } from '@core/language';
import { noticeText } from '@core/notices';
import { dayIn, timeIn } from '@core/time';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { listNotices } from '../../notices/read';
import { notices } from '../../notices/tables';
import { readPages } from '../readInBatches';
import { ownRows, type AreaTreatments } from '../treatment';

const formatWhen = (at: string, timeZone: string): string =>
  t('{day} at {time}', { day: dayIn(timeZone, at), time: timeIn(timeZone, at) });

/** As the user reads them in the app. */
async function* exportNotices(ctx: Context, user: Viewer): AsyncGenerator<object[]> {
  for await (const page of readPages((cursor) => listNotices(ctx, user, cursor))) {
    yield page.map((notice) => ({
      id: notice.id,
      createdAt: notice.at,
      text: noticeText(notice, formatWhen),
      link: notice.link,
      isSeen: !notice.isNew,
    }));
  }
}

/** Others' notices about the user hold no name, and go on to read "Former user". */
export const noticesTreatments: AreaTreatments = {
  tables: [{ ...ownRows(notices.userId), onExport: exportNotices }],
};
