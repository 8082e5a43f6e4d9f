import { privacyApi } from '@core/api/privacy';
import type { TestUser } from './server';

/** The tables in a user's download. */
export async function ownDataOf(user: Pick<TestUser, 'call'>) {
  return JSON.parse(await user.call(privacyApi.exportData)).tables;
}
