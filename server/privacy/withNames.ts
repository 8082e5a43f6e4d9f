import { person } from '@core/api/fields';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import { describePeople } from '../visibility/people';
import { limitText } from '../visibility/text/limitText';
import { batchesOf, type Export } from './treatment';

const people = z.array(person.nullable());

/** Adds to each row the name by which the user knows its other player in the app. */
export function withNames<Row>(
  exported: Export,
  otherIdOf: (row: Row, user: Viewer) => string | null,
): Export {
  return async function* (ctx, user) {
    for await (const rows of batchesOf(exported(ctx, user))) {
      const ids = rows.map((row) => otherIdOf(row as Row, user));
      const personOf = await describePeople(ctx, user, compact(ids));
      const others = await limitText(
        ctx,
        user,
        people,
        ids.map((id) => (id ? personOf(id) : null)),
      );
      yield rows.map((row, at) => ({ name: others[at]?.name, ...row }));
    }
  };
}
