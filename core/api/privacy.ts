import { z } from 'zod';
import {
  address,
  challengeStarted,
  newPassword,
  phoneCountry,
  signedIn,
  sixDigitCode,
  typedPassword,
} from './accounts';
import { endpoint } from './endpoint';
import { done, idParams, line } from './fields';
import { appText } from './texts';

export const passwordCheck = z.object({ password: typedPassword });

/** What deleting an account does to the courts, events, children and subscription that it has. */
const deletionWarnings = z.object({ warnings: z.array(appText) });

export const EXPORT_FILE_NAME = 'letcord-data.json';
const ownData = { access: 'account', produces: 'application/json', changesNothing: true } as const;

export const privacyApi = {
  changePassword: endpoint({
    method: 'PUT',
    path: '/api/me/password',
    summary: 'Change my password, which ends every other sign-in',
    access: 'account',
    topics: [],
    body: passwordCheck.extend({ newPassword }),
    reply: done,
  }),
  changeAddress: endpoint({
    method: 'POST',
    path: '/api/me/address-changes',
    summary: 'Start a change of e-mail or phone, which sends a code to the new one',
    access: 'account',
    topics: [],
    body: passwordCheck.extend({ address, phoneCountry }),
    reply: challengeStarted,
  }),
  finishAddressChange: endpoint({
    method: 'POST',
    path: '/api/me/address-changes/:id/code',
    summary: 'Prove the new address, which replaces the old one',
    access: 'account',
    topics: ['everything'],
    params: idParams,
    body: z.object({ code: sixDigitCode }),
    reply: done,
  }),
  undoAddressChange: endpoint({
    method: 'POST',
    path: '/api/address-undoings',
    summary:
      'Move an account back to the address that got this token, and sign in with a new password',
    access: 'public',
    topics: ['everything'],
    body: z.object({ token: line(100), newPassword }),
    reply: signedIn,
  }),
  signOutEverywhere: endpoint({
    method: 'DELETE',
    path: '/api/sessions',
    summary: 'End all my sign-ins, this one included',
    access: 'account',
    topics: [],
    reply: done,
  }),
  exportData: endpoint({
    ...ownData,
    method: 'POST',
    path: '/api/me/exports',
    summary:
      'Everything that is stored about me, streamed as { exportedAt, tables: { name: rows } }',
    topics: [],
  }),
  exportFile: endpoint({
    ...ownData,
    method: 'GET',
    path: '/api/me/exports/file',
    summary: 'The same, for a browser’s or phone’s own downloader',
    topics: [],
  }),
  mayExport: endpoint({
    method: 'GET',
    path: '/api/me/exports/allowance',
    summary: 'Refuses as a download would, without starting one',
    access: 'account',
    topics: [],
    reply: done,
  }),
  deletionWarnings: endpoint({
    method: 'GET',
    path: '/api/me/deletion',
    summary: 'What deleting my account would do',
    access: 'account',
    topics: ['guardians', 'invites', 'tournaments', 'courts', 'groups', 'club'],
    reply: deletionWarnings,
  }),
  deleteAccount: endpoint({
    method: 'POST',
    path: '/api/me/deletion',
    summary: 'Delete my account, for good',
    access: 'account',
    topics: ['everything'],
    body: passwordCheck,
    reply: done,
  }),
};
