/** Which of a thread's messages are someone's to read. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { seats } from '../invites/tables';
import { messages, threadMembers } from './tables';

const HIGHEST_NUMBER = sql.raw(String(2 ** 31 - 1));

/** A condition on `messages`, for a member of their thread. */
export function reached(userId: string | SQLWrapper): SQL {
  return sql`(${messages.readerIds} is null or ${userId} = any(${messages.readerIds}))`;
}

/** Joins a row of `threadMembers` to its messages. The bound spares reading all that was said since they left. */
export const REACHED_MEMBER = sql`(${messages.threadId} = ${threadMembers.threadId}
  and ${messages.number} <= coalesce(${threadMembers.lastNumber}, ${HIGHEST_NUMBER})
  and ${reached(threadMembers.userId)})`;

/** Joins a row of `threadMembers` to others' messages past its read mark, but for a card whose invite they have seen. */
export const IS_UNREAD = sql`(${REACHED_MEMBER} and ${messages.number} > ${threadMembers.readNumber}
  and ${messages.senderId} <> ${threadMembers.userId}
  and (${messages.inviteId} is null or (select ${seats.isSeen} from ${seats}
    where ${seats.inviteId} = ${messages.inviteId} and ${seats.userId} = ${threadMembers.userId}) is not true))`;

/** Joins a row of `threadMembers` to its newest message that is still there. */
export function isLatestMessage(only: SQL = sql`true`): SQL {
  return sql`${messages.id} = (
    select ${messages.id} from ${messages} where ${REACHED_MEMBER} and ${only}
    order by ${messages.number} desc limit 1)`;
}
