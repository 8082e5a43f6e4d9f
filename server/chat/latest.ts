import { sql, type SQL } from 'drizzle-orm';
import { messages, threadMembers } from './tables';

/** Joins a row of `threadMembers` to its thread's newest message that is still there. */
export function isLatestMessage(only: SQL = sql`true`): SQL {
  return sql`${messages.id} = (
    select ${messages.id} from ${messages}
    where ${messages.threadId} = ${threadMembers.threadId} and ${only}
    order by ${messages.number} desc limit 1)`;
}
