import { z } from 'zod';
import { LANGUAGES } from '../language';
import { GENDERS, GOALS, HOURS_IN_WEEK, PACES, SPORTS, STYLES } from '../profile';
import { fullName } from './accounts';
import { endpoint } from './endpoint';
import {
  cityId,
  done,
  editVersion,
  idParams,
  level,
  seenVersion,
  slot,
  sport,
  text,
} from './fields';
import { photoQuery, photoUpload } from './photos';
import { ownText } from './texts';

/** How someone plays. */
export const playProfile = z.object({
  /** Main sport first. */
  levels: z.array(z.object({ sport, level })).max(SPORTS.length),
  /** Null when not stated. */
  gender: z.enum(GENDERS).nullable(),
  style: z.enum(STYLES).nullable(),
  pace: z.enum(PACES).nullable(),
  availability: z.array(slot).max(HOURS_IN_WEEK),
  /** Hides `availability` from everyone else. The radar's score still uses it. */
  onlyConnectionsSeeHours: z.boolean(),
  goals: z.array(z.enum(GOALS)).max(GOALS.length),
  about: text(300),
});
export type PlayProfile = z.infer<typeof playProfile>;

export const profileForm = playProfile.extend({ name: fullName, cityId, version: seenVersion });
export type ProfileForm = z.infer<typeof profileForm>;

const ownProfile = playProfile.extend({
  name: ownText,
  about: ownText,
  cityId,
  /** In sports that I have taken off my profile. */
  formerLevels: playProfile.shape.levels,
  version: editVersion,
});
export type OwnProfile = z.infer<typeof ownProfile>;

const preferences = z.object({
  isHidden: z.boolean(),
  onlyConnectionsMessage: z.boolean(),
  wantsNoticeMail: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;

export const profileApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/me/profile',
    summary: 'How I play',
    access: 'active',
    topics: ['account'],
    reply: ownProfile,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/me/profile',
    summary: 'Change any part of my profile',
    access: 'active',
    topics: ['everything'],
    body: profileForm.partial(),
    reply: done,
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/api/me/preferences',
    summary: 'My privacy and e-mail choices',
    access: 'active',
    topics: ['account'],
    reply: preferences,
  }),
  updatePreferences: endpoint({
    method: 'PATCH',
    path: '/api/me/preferences',
    summary: 'Change my privacy and e-mail choices, or my language',
    // An account that is waiting or suspended gets mail too.
    access: 'account',
    topics: ['everything'],
    body: preferences.extend({ language: z.enum(LANGUAGES) }).partial(),
    reply: done,
  }),
  setPhoto: endpoint({
    method: 'PUT',
    path: '/api/me/photo',
    summary: 'Replace my photo',
    access: 'active',
    topics: ['everything'],
    ...photoUpload,
    reply: done,
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/api/me/photo',
    summary: 'Remove my photo',
    access: 'active',
    topics: ['everything'],
    reply: done,
  }),
  portrait: endpoint({
    method: 'GET',
    path: '/api/portraits/:id',
    summary: 'The photo of someone in my pool',
    access: 'active',
    topics: [],
    params: idParams,
    query: photoQuery,
    produces: 'image/webp',
  }),
};
