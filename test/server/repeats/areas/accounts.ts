import { UNDISCLOSED } from '@core/age/storeRange';
import { accountsApi } from '@core/api/accounts';
import { childActivityApi } from '@core/api/childActivity';
import { guardianApi, youthApi } from '@core/api/guardians';
import { privacyApi } from '@core/api/privacy';
import { profileApi } from '@core/api/profile';
import { unsubscribeApi } from '@core/api/unsubscribe';
import { signUserId } from '@server/unsubscribe/link';
import { readFileSync } from 'node:fs';
import { DEMO_PASSWORD as password } from '../../../../dev/demo/logins';
import { say } from '../../../support/chat';
import { agree } from '../../../support/invites';
import { addCourt } from '../../courts/anyCourt';
import { at, REPORT, type Writes } from '../repeater';
import { codeFor, signUpAs } from '../signUp';

export const sessions: Writes = async ({ server, twice, adult }) => {
  const { nobody } = server;
  const address = 'new@example.org';
  const signUp = await signUpAs(server, address);
  await twice(nobody, accountsApi.finishSignUp, await codeFor(server, signUp, address), 400);
  const signIn = await nobody.call(accountsApi.requestCode, { body: { address } });
  await twice(nobody, accountsApi.signInWithCode, await codeFor(server, signIn, address), 400);
  await twice(await adult(), accountsApi.signOut, {}, 401);
  await twice(await adult(), privacyApi.signOutEverywhere, {}, 401);
  await twice(await adult(), privacyApi.deleteAccount, { body: { password } }, 401);
};

export const credentials: Writes = async ({ server, twice, adult }) => {
  const ana = await adult();
  const [address, newPassword] = ['moved@example.org', 'a better one'];
  const move = await ana.call(privacyApi.changeAddress, { body: { address, password } });
  await ana.call(privacyApi.finishAddressChange, await codeFor(server, move, address));
  await ana.call(privacyApi.changePassword, { body: { password, newPassword } });
  const [, token] = (await server.takeMail(ana.email)).text.match(/undo\?token=(\S+)/);
  await twice(server.nobody, privacyApi.undoAddressChange, { body: { token, newPassword } }, 400);
};

export const profile: Writes = async ({ server, twice, adult }) => {
  const ana = await adult();
  await ana.call(profileApi.update, { body: { pace: 'fast' } });
  await ana.call(profileApi.updatePreferences, { body: { isHidden: true } });
  await ana.call(profileApi.setPhoto, {
    body: { base64: readFileSync('assets/favicon.png', 'base64') },
  });
  await ana.call(profileApi.removePhoto);
  await ana.call(youthApi.answerAgeCheck, { body: UNDISCLOSED });
  const params = await server.act((ctx) => signUserId(ctx, ana.id));
  await twice(server.nobody, unsubscribeApi.confirm, { params });
};

export const guardians: Writes = async ({ server, adult, youth }) => {
  const [child, friend, stranger] = [await youth(), await youth(), await adult({ age: 16 })];
  const { id, guardian } = child;
  await stranger.call(youthApi.nameGuardian, { body: { guardianEmail: guardian.email } });
  await guardian.call(guardianApi.disown, at(stranger));

  const court = await addCourt(await adult());
  await child.call(youthApi.askGuardian, { body: { subject: 'court', subjectId: court.id } });
  const { requests } = await guardian.call(guardianApi.dashboard);
  await guardian.call(guardianApi.closeRequest, at(requests[0]));

  const { id: inviteId } = await agree(child, friend);
  await guardian.call(childActivityApi.callOff, { params: { id, inviteId } });
  const { id: messageId } = await say(server, friend, child, 'Hi');
  await guardian.call(childActivityApi.reportMessage, { params: { id, messageId }, body: REPORT });

  await guardian.call(guardianApi.revoke, at(child));
  await guardian.call(guardianApi.approve, at(child));
  await guardian.call(guardianApi.deleteChild, at(child, { password }));
};
