import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, PAGE_SIZE, pageOf, pageQuery, person } from './fields';
import { appText } from './texts';

/** `noticeText` in core/notices makes the sentence. */
export const notice = z.object({
  id,
  /** Its quotes have passed the gate already. */
  wording: appText,
  actor: person.nullable(),
  when: z.object({ at: instant, timeZone: appText }).nullable(),
  /** The address of the screen that it opens. */
  link: appText,
  at: instant,
  isNew: z.boolean(),
  isReminder: z.boolean(),
});
export type Notice = z.infer<typeof notice>;

const noticeRef = notice.pick({ id: true, link: true, at: true, isNew: true });
export type NoticeRef = z.infer<typeof noticeRef>;

export const noticesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/notices',
    summary: 'My notices, latest first',
    access: 'active',
    topics: ['notices'],
    query: pageQuery,
    reply: pageOf(notice),
  }),
  unseen: endpoint({
    method: 'GET',
    path: '/api/notices/unseen',
    summary: 'The latest notices that I haven’t seen, and their number up to 100',
    access: 'active',
    topics: ['notices'],
    reply: z.object({
      items: z.array(notice),
      /** The rest of those counted, so that opening what one is about clears it too. */
      earlier: z.array(noticeRef),
      count: z.int(),
    }),
  }),
  markSeen: endpoint({
    method: 'POST',
    path: '/api/notices/seen',
    summary: 'Say which notices I have seen',
    access: 'active',
    topics: ['notices'],
    body: z.object({ ids: z.array(id).max(PAGE_SIZE) }),
    reply: done,
  }),
};
