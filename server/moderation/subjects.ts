/** For each kind of thing that can be reported: what surrounds it, and how it is taken down. */
import type { ContextLine } from '@core/api/moderation';
import type { ReportSubject } from '@core/api/reports';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { replacePortrait } from '../players/portraits';
import { loadPlayProfile } from '../players/profile';
import { profiles } from '../players/tables';

interface Subject {
  context: (ctx: Context, id: string) => Promise<ContextLine[]>;
  remove: (ctx: Context, id: string) => Promise<unknown>;
  logged: string;
  /** The notice to its author, unless removing it tells them already. */
  toAuthor?: string;
}

const facts = (labelled: Record<string, string | undefined>): ContextLine[] =>
  Object.entries(labelled).flatMap(([label, text]) =>
    text ? [{ label, text, isReported: false }] : [],
  );

export const SUBJECTS = {
  player: {
    context: async (ctx, id) => facts({ 'About, now': (await loadPlayProfile(ctx, id)).about }),
    async remove(ctx, id) {
      await replacePortrait(ctx, id, null);
      await ctx.db.update(profiles).set({ about: '' }).where(eq(profiles.userId, id));
    },
    logged: 'Removed the photo and profile text',
    toAuthor: 'We removed your photo and profile text, which broke our terms.',
  },
} as Record<ReportSubject, Subject>;
