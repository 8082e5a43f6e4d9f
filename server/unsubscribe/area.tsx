import { unsubscribeApi } from '@core/api/unsubscribe';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Area } from '../area';
import { renderPublicPage } from '../http/publicPage';
import { route } from '../http/route';
import { requireSigned } from './link';

const BUTTON_CSS =
  'button{min-height:48px;padding:0 24px;border:0;border-radius:24px;background:var(--court);color:white;font:inherit;font-weight:700}';

export const unsubscribeArea: Area = {
  routes: [
    // Mail scanners open every link, so only the button acts.
    route(unsubscribeApi.ask, async (ctx, { params }) => {
      await requireSigned(ctx, params);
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
      await requireSigned(ctx, params);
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
