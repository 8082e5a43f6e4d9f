import { noticesApi } from '@core/api/notices';
import { noticeText } from '@core/notices';
import type { TestUser } from './server';

/** A user's notices as they read them, newest first. */
export async function noticesOf(user: TestUser) {
  return (await user.call(noticesApi.list)).items.map((notice) => noticeText(notice, (at) => at));
}
