import { memoize } from 'es-toolkit';
import { z } from 'zod';

/** Parses in a fraction of the time. For schemas that last, since each is kept. */
export const compiled = memoize((schema: z.ZodType) => z.compile(schema));
