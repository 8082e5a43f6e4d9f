import { z } from 'zod';
import { t, tError } from '../../language';
import { endpoint } from '../endpoint';
import {
  done,
  editVersion,
  id,
  idParams,
  pageOf,
  pageQuery,
  person,
  requiredLine,
  seenVersion,
  text,
} from '../fields';
import { reportForm } from '../reports';
import { chatText, groupName, prose } from '../texts';

export const removedFromGroupText = (): string => t('The host removed you from this group.');

export const groupForm = z.object({
  name: requiredLine(50, tError('Give the group a name.')),
  about: text(300),
  version: seenVersion,
});
export type GroupForm = z.output<typeof groupForm>;

const group = z.object({
  /** Also its thread's. */
  id,
  name: groupName,
  about: prose('group'),
  size: z.int(),
});
export type Group = z.infer<typeof group>;

const myGroup = group.extend({
  unread: z.int(),
  last: z.object({ sender: person, text: chatText }).nullable(),
});
export type MyGroup = z.infer<typeof myGroup>;

const groupDetail = group.extend({
  version: editVersion,
  isJoined: z.boolean(),
  isHost: z.boolean(),
  /** By a host, so that I can't join. */
  isRemoved: z.boolean(),
  /** The host gets everyone, to be able to remove them; others get those whose profile they can open. */
  members: z.array(person.extend({ id, isHost: z.boolean(), hasProfile: z.boolean() })),
  /** Empty for all but the host. */
  removed: z.array(person.extend({ id })),
});
export type GroupDetail = z.infer<typeof groupDetail>;

const channel = z.object({
  /** Null until I have joined. */
  threadId: id.nullable(),
  unread: z.int(),
});
export type Channel = z.infer<typeof channel>;

const ofGroup = { access: 'member', params: idParams } as const;

const ofRemoval = {
  path: '/api/club/groups/:id/removals/:userId',
  access: 'member',
  params: idParams.extend({ userId: id }),
} as const;

export const groupsApi = {
  mine: endpoint({
    method: 'GET',
    path: '/api/club/my-groups',
    summary: 'The groups that I am in, the latest talk first',
    access: 'member',
    topics: ['groups'],
    reply: z.object({ items: z.array(myGroup) }),
  }),
  find: endpoint({
    method: 'GET',
    path: '/api/club/groups',
    summary: 'My city’s other groups, by name',
    access: 'member',
    topics: ['groups'],
    query: pageQuery.extend({ name: text(60).default('') }),
    reply: pageOf(group),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/club/groups',
    summary: 'Start a group in my city, as its host',
    access: 'member',
    topics: ['groups'],
    body: groupForm,
    reply: idParams,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/club/groups/:id',
    summary: 'A group, and who is in it',
    topics: ['groups'],
    ...ofGroup,
    reply: groupDetail,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/api/club/groups/:id',
    summary: 'Change a group that I host',
    topics: ['groups'],
    ...ofGroup,
    body: groupForm,
    reply: done,
  }),
  join: endpoint({
    method: 'PUT',
    path: '/api/club/groups/:id/seat',
    summary: 'Join a group',
    topics: ['groups'],
    ...ofGroup,
    reply: done,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/api/club/groups/:id/seat',
    summary: 'Leave a group; it closes behind its last member',
    topics: ['groups'],
    ...ofGroup,
    reply: done,
  }),
  remove: endpoint({
    method: 'PUT',
    ...ofRemoval,
    summary: 'Remove a member from a group that I host, and keep them out',
    topics: ['groups'],
    reply: done,
  }),
  readmit: endpoint({
    method: 'DELETE',
    ...ofRemoval,
    summary: 'Let a removed member join again',
    topics: ['groups'],
    reply: done,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/club/groups/:id/reports',
    summary: 'Report a group',
    topics: ['moderation'],
    ...ofGroup,
    body: reportForm,
    reply: done,
  }),
};

const ofChannel = { path: '/api/club/channel', access: 'member' } as const;

export const channelApi = {
  get: endpoint({
    method: 'GET',
    ...ofChannel,
    summary: 'My place in my city’s channel',
    topics: ['groups'],
    reply: channel,
  }),
  join: endpoint({
    method: 'PUT',
    ...ofChannel,
    summary: 'Join my city’s channel',
    topics: ['groups'],
    reply: done,
  }),
  leave: endpoint({
    method: 'DELETE',
    ...ofChannel,
    summary: 'Leave the channel',
    topics: ['groups'],
    reply: done,
  }),
};
