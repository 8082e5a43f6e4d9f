import { t } from '@core/language';
import { firstName } from '@core/text';
import { eq } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { dropRequests } from '../../guardians/consent';
import { ageChecks, childRequests } from '../../guardians/tables';
import { ownRows, type AreaTreatments } from '../treatment';

export const guardiansTreatments: AreaTreatments = {
  tables: [
    ownRows(ageChecks.userId),
    ownRows(childRequests.childId),
    {
      table: users,
      onExport: { because: 'A child’s account is the child’s own data.' },
      onDeletion: (ctx, user) => dropRequests(ctx, user),
    },
  ],
  async warnings({ db }, user) {
    const children = await db.select().from(users).where(eq(users.guardianId, user.id));
    return children.map(({ name, guardianStatus }) =>
      guardianStatus === 'revoked'
        ? t('{name}’s account will stay paused, and you won’t be able to restore or delete it.', {
            name: firstName(name),
          })
        : t('{name} will be signed out, and can’t play until another guardian approves.', {
            name: firstName(name),
          }),
    );
  },
};
