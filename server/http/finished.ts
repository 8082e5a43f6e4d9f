import { DONE } from '@core/api/fields';

/** The answer of a route whose operation returns nothing. */
export async function finished(work: Promise<unknown>): Promise<typeof DONE> {
  await work;
  return DONE;
}
