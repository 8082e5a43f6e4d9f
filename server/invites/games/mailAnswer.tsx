/** In or Out from a mail. A mail can be forwarded, so its page names no player and no court. */
import { accessRefusal } from '@core/api/access';
import { requestFor } from '@core/api/endpoint';
import { notFound, Refusal } from '@core/api/errors';
import { mailAnswerApi } from '@core/api/games';
import type { Invite, YesOrNo } from '@core/api/invites';
import { closedRefusal, inviteLink } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import type { Timed } from '@core/schedule';
import { wallTimeIn } from '@core/time';
import type { ReactNode } from 'react';
import { loadViewer, type Viewer } from '../../accounts/viewer';
import { inTransaction, type Context } from '../../context';
import { writeDay } from '../../http/pageDates';
import { BUTTON_CSS, renderPublicPage } from '../../http/publicPage';
import { route, type Route } from '../../http/route';
import { requireSignedSeat, type SignedSeat } from '../../notices/answerLink';
import { answerInvite } from '../answer';
import { loadInviteRow } from '../load';
import { toInvite } from '../read';

const PAGE_CSS = `${BUTTON_CSS}
.answers{display:flex;flex-wrap:wrap;gap:12px;max-width:420px}
.answers form{flex:1}
button{width:100%;white-space:nowrap;cursor:pointer}
button.declined{background:white;color:var(--court);border:2px solid var(--court)}`;

async function requirePlayer(ctx: Context, params: SignedSeat): Promise<Viewer> {
  await requireSignedSeat(ctx, params);
  const player = await loadViewer(ctx, params.playerId);
  if (accessRefusal('active', player)) throw notFound('link');
  return player;
}

function describeAnswer({ answer, queueNo }: NonNullable<Invite['me']>): string {
  if (queueNo) return t('You’re number {queueNo} on the waiting list', { queueNo });
  if (answer === 'accepted') return t('You’re in');
  return answer === 'declined' ? t('You’re out') : t('Are you in?');
}

function writeStart({ city, startsAt }: Pick<Invite, 'city'> & Timed): string {
  const { day, time } = wallTimeIn(city.timeZone, startsAt);
  return `${writeDay(day)}, ${time}`;
}

async function answerPage(
  ctx: Context,
  player: Viewer,
  params: SignedSeat,
  problem?: string,
): Promise<string> {
  const invite = toInvite(player, await loadInviteRow(ctx, params.id), ctx.now);
  const { me, opening, version } = invite;
  if (!me || !opening)
    return renderPublicPage({
      title: t('You’re out'),
      description: t('You have no place in this game.'),
    });
  const closed = closedRefusal(invite, ctx.now);
  const { places, placesLeft } = opening;
  const hasSaidIn = me.answer === 'accepted' || me.answer === 'queued';
  const mustWait = placesLeft === 0 && me.answer !== 'waiting';
  const comingId = opening.weekly?.comingId ?? invite.id;
  const next = comingId === invite.id ? null : await loadInviteRow(ctx, comingId);
  const button = (answer: YesOrNo, label: string): ReactNode => (
    <form
      method="post"
      action={requestFor(mailAnswerApi.answer, { params, query: { answer, version } }).url}
    >
      <button className={answer}>{label}</button>
    </form>
  );
  return renderPublicPage({
    title: closed?.reason ?? describeAnswer(me),
    description: `${contestName(invite)} · ${writeStart(invite)}`,
    css: PAGE_CSS,
    content: (
      <>
        {!closed && (
          <>
            {problem && (
              <p className="card" role="alert">
                {problem}
              </p>
            )}
            <p>{t('Places taken: {taken} of {places}', { taken: places - placesLeft, places })}</p>
            {me.answer === 'accepted' && opening.queueLength > 0 && (
              <p>
                {t('If you drop out, your place goes at once to the next on the waiting list.')}
              </p>
            )}
            {me.answer === 'queued' && <p>{t('We’ll tell you as soon as you have a place.')}</p>}
            <div className="answers">
              {!hasSaidIn &&
                button('accepted', mustWait ? t('Join the waiting list') : t('I’m in'))}
              {me.answer !== 'declined' && button('declined', t('I’m out'))}
            </div>
          </>
        )}
        {next && <p className="card">{`${t('Next game')}: ${writeStart(next)}`}</p>}
        <p>
          <a href={inviteLink(comingId)}>{t('Open the game in Letcord')}</a>
        </p>
      </>
    ),
  });
}

export const mailAnswerRoutes: Route[] = [
  // Mail scanners open every link, so only the buttons act.
  route(mailAnswerApi.ask, async (ctx, { params }) =>
    answerPage(ctx, await requirePlayer(ctx, params), params),
  ),
  route(
    mailAnswerApi.answer,
    async (ctx, { params, query }) => {
      const player = await requirePlayer(ctx, params);
      try {
        await inTransaction(ctx, (inner) => answerInvite(inner, player, params.id, query));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return answerPage(ctx, player, params, error.reason);
      }
      return answerPage(ctx, player, params);
    },
    { transaction: false },
  ),
];
