import { DONE } from '@core/api/fields';
import { guardianApi } from '@core/api/guardians';
import { EXPORT_FILE_NAME, privacyApi } from '@core/api/privacy';
import { accountMailJob } from '../accounts/accountMail';
import { readAddress } from '../accounts/address';
import { clearSessionCookie, grantSession, presentedToken } from '../accounts/credentials';
import { endAllAccess, replacePassword } from '../accounts/signIn';
import { requireAllowance } from '../accounts/throttle';
import type { Area } from '../area';
import { inTransaction } from '../context';
import { requireChild } from '../guardians/children';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { enqueue } from '../jobs/queue';
import { finishAddressChange, startAddressChange } from './changeAddress';
import { withPassword } from './confirmPassword';
import { clearLateWritesJob, deleteAccount, listDeletionWarnings } from './deletion';
import { exportOwnData, EXPORTS } from './exportOwnData';
import { forgetFormerAddresses, offerUndoJob, undoAddressChange } from './undoAddressChange';

export const privacyArea: Area = {
  jobs: [accountMailJob, clearLateWritesJob, offerUndoJob],
  sweeps: [forgetFormerAddresses],
  routes: [
    route(
      privacyApi.changePassword,
      (outer, { viewer, body, request }) =>
        withPassword(outer, viewer, body.password, async (ctx) => {
          await replacePassword(ctx, viewer.id, body.newPassword, presentedToken(request));
          await enqueue(ctx, accountMailJob, { userId: viewer.id, about: 'password' });
          return DONE;
        }),
      { transaction: false },
    ),
    route(
      privacyApi.changeAddress,
      (outer, { viewer, body }) =>
        withPassword(outer, viewer, body.password, (ctx) =>
          startAddressChange(
            ctx,
            viewer,
            readAddress(body.address, body.phoneCountry ?? viewer.city.country),
          ),
        ),
      { transaction: false },
    ),
    route(
      privacyApi.finishAddressChange,
      (ctx, { viewer, params, body }) =>
        finished(finishAddressChange(ctx, viewer, { ...params, ...body })),
      { transaction: false },
    ),
    route(
      privacyApi.undoAddressChange,
      async (outer, { body, ...exchange }) =>
        grantSession(
          outer,
          exchange,
          await inTransaction(outer, (ctx) => undoAddressChange(ctx, body)),
        ),
      { transaction: false },
    ),
    route(privacyApi.signOutEverywhere, async (ctx, { viewer, reply }) => {
      await endAllAccess(ctx, viewer.id);
      clearSessionCookie(reply);
      return DONE;
    }),
    route(privacyApi.mayExport, (ctx, { viewer }) =>
      finished(requireAllowance(ctx, EXPORTS, viewer.id)),
    ),
    ...[privacyApi.exportData, privacyApi.exportFile].map((contract) =>
      route(
        contract,
        async (ctx, { viewer, reply }) => {
          const data = await exportOwnData(ctx, viewer);
          reply.header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`);
          return data;
        },
        { transaction: false, compress: false },
      ),
    ),
    route(privacyApi.deletionWarnings, async (ctx, { viewer }) => ({
      warnings: await listDeletionWarnings(ctx, viewer),
    })),
    route(
      privacyApi.deleteAccount,
      async (outer, { viewer, body, reply }) => {
        await withPassword(outer, viewer, body.password, (ctx) => deleteAccount(ctx, viewer.id));
        clearSessionCookie(reply);
        return DONE;
      },
      { transaction: false },
    ),
    route(
      guardianApi.deleteChild,
      async (outer, { viewer, params, body }) => {
        const child = await requireChild(outer, viewer, params.id);
        await withPassword(outer, viewer, body.password, (ctx) => deleteAccount(ctx, child.id));
        return DONE;
      },
      { transaction: false },
    ),
  ],
};
