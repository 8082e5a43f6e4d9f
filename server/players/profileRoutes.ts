import { accountsApi } from '@core/api/accounts';
import { DONE } from '@core/api/fields';
import { profileApi } from '@core/api/profile';
import { eq } from 'drizzle-orm';
import { redeemCode, wrongCode } from '../accounts/challenges';
import { grantSession } from '../accounts/credentials';
import { users } from '../accounts/tables';
import { finished } from '../http/finished';
import { route, type Route } from '../http/route';
import { receivePhoto } from '../photos/receive';
import { servePhoto, storePhoto } from '../photos/storage';
import { replacePortrait, requirePortrait } from './portraits';
import { enrol, loadPlayProfile, updateProfile } from './profile';

export const profileRoutes: Route[] = [
  route(
    accountsApi.finishSignUp,
    (outer, { params, body, ...exchange }) =>
      redeemCode(
        outer,
        { ...params, ...body, purpose: 'sign_up' },
        async (ctx, { address, signUp }) => {
          if (!signUp) throw wrongCode();
          return grantSession(ctx, exchange, await enrol(ctx, address, signUp));
        },
      ),
    { transaction: false },
  ),
  route(profileApi.get, (ctx, { viewer }) => loadPlayProfile(ctx, viewer.id)),
  route(profileApi.update, (ctx, { viewer, body }) => finished(updateProfile(ctx, viewer, body))),
  route(profileApi.preferences, async ({ db }, { viewer }) => {
    const { isHidden, onlyConnectionsMessage, wantsNoticeMail } = users;
    const [preferences] = await db
      .select({ isHidden, onlyConnectionsMessage, wantsNoticeMail })
      .from(users)
      .where(eq(users.id, viewer.id));
    return preferences;
  }),
  route(profileApi.updatePreferences, async ({ db }, { viewer, body }) => {
    if (Object.keys(body).length > 0)
      await db.update(users).set(body).where(eq(users.id, viewer.id));
    return DONE;
  }),
  route(
    profileApi.setPhoto,
    async (ctx, { viewer, prepared }) =>
      finished(replacePortrait(ctx, viewer.id, await storePhoto(ctx, viewer.id, prepared))),
    { prepare: receivePhoto },
  ),
  route(profileApi.removePhoto, (ctx, { viewer }) =>
    finished(replacePortrait(ctx, viewer.id, null)),
  ),
  route(profileApi.portrait, async (ctx, { viewer, params, query, reply }) => {
    await requirePortrait(ctx, viewer, params.id);
    return servePhoto(ctx, reply, params.id, query.size);
  }),
];
