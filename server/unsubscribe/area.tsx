import { unsubscribeApi } from '@core/api/unsubscribe';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Area } from '../area';
import { BUTTON_CSS, renderPublicPage } from '../http/publicPage';
import { route } from '../http/route';
import { requireSignature } from './link';

export const unsubscribeArea: Area = {
  routes: [
    // Mail scanners open every link, so only the button acts.
    route(unsubscribeApi.ask, async (ctx, { params }) => {
      await requireSignature(ctx, params.id, params.signature);
      return renderPublicPage({
        title: t('Stop these e-mails?'),
        description: t(
          'Your notices will still be in the app. Codes and mail about your account still come.',
        ),
        css: BUTTON_CSS,
        content: (
          <form method="post">
            <button>{t('Stop e-mailing me what I miss')}</button>
          </form>
        ),
      });
    }),
    route(unsubscribeApi.confirm, async (ctx, { params }) => {
      await requireSignature(ctx, params.id, params.signature);
      await ctx.db.update(users).set({ wantsNoticeMail: false }).where(eq(users.id, params.id));
      ctx.tell([params.id], { type: 'changed' });
      return renderPublicPage({
        title: t('These e-mails have stopped'),
        description: t('We won’t e-mail you what you miss.'),
        content: <a href="/settings">{t('Turn them on again in Settings')}</a>,
      });
    }),
  ],
};
