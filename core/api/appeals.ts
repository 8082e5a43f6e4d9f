import { z } from 'zod';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { done, editVersion, id, instant, requiredText } from './fields';
import { appText, ownText } from './texts';

/** A message to the operators, with their answer once there is one. */
export const appeal = z.object({
  id,
  text: ownText,
  version: editVersion,
  sentAt: instant,
  answer: appText.nullable(),
});
export type Appeal = z.infer<typeof appeal>;

export const appealsApi = {
  mine: endpoint({
    method: 'GET',
    path: '/api/me/appeal',
    summary: 'My last message to the operators, and their reason if they suspended me',
    access: 'account',
    topics: ['moderation'],
    reply: z.object({ appeal: appeal.nullable(), suspendedFor: appText.nullable() }),
  }),
  send: endpoint({
    method: 'PUT',
    path: '/api/me/appeal',
    summary: 'Appeal a block or ask for a correction; it replaces a message not yet answered',
    access: 'account',
    topics: ['moderation'],
    body: z.object({ text: requiredText(2000, tError('Tell us what’s wrong.')) }),
    reply: done,
  }),
};
