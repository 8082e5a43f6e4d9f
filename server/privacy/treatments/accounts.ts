import { eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { compact, omit } from 'es-toolkit';
import { endAllSessions } from '../../accounts/sessions';
import { challenges, formerAddresses, sessions, users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { deleteRows, exportFields, type AreaTreatments } from '../treatment';

/** The row stays, so that results can point at it. Nothing in it tells who it was. */
function emptyUserRow({ db }: Context, user: Viewer): Promise<unknown> {
  return db
    .update(users)
    .set({
      name: '',
      searchName: '',
      photoId: null,
      email: null,
      phone: null,
      passwordHash: null,
      birthDate: '1900-01-01',
      sports: [],
      language: null,
      guardianEmail: null,
      guardianId: null,
      guardianStatus: null,
      askedGuardianId: null,
      formerGuardianId: null,
      bandReviewOn: null,
      isOperator: false,
      memberUntil: new Date(0),
    })
    .where(eq(users.id, user.id));
}

export const accountsTreatments: AreaTreatments = {
  tables: [
    {
      table: sessions,
      onExport: { because: 'A sign-in is only the hash of a secret.' },
      onDeletion: (ctx, user) => endAllSessions(ctx, user.id),
    },
    {
      table: challenges,
      onExport: { because: 'A challenge is only the hash of a code, and is gone in a day.' },
      onDeletion: ({ db }, { id, email, phone }) =>
        db
          .delete(challenges)
          .where(
            or(eq(challenges.userId, id), inArray(challenges.address, compact([email, phone]))),
          ),
    },
    {
      table: formerAddresses,
      onExport: { because: 'It is kept for a week, only so that its holder can undo the move.' },
      onDeletion: deleteRows(formerAddresses.userId),
    },
    {
      table: users,
      onExport: exportFields(
        users.id,
        omit(getTableColumns(users), ['passwordHash', 'searchName', 'askedGuardianId']),
      ),
      onDeletion: emptyUserRow,
    },
  ],
};
