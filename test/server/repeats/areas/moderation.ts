import { appealsApi } from '@core/api/appeals';
import { chatApi } from '@core/api/chat';
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { playersApi } from '@core/api/players';
import { say } from '../../../support/chat';
import { playMatch } from '../../../support/matches';
import { addCourt } from '../../courts/anyCourt';
import { at, REPORT, type Writes } from '../repeater';

export const moderation: Writes = async ({ server, operator, adult }) => {
  const [ana, rui] = [await adult(), await adult()];
  const body = { note: 'Checked' };
  const ruisCase = () => operator.call(accountModerationApi.account, at(rui));
  const openReport = async () => (await ruisCase()).reports.find(({ isOpen }) => isOpen);
  const about = (subjectId) => ({ params: { id: rui.id, subjectId }, body });

  await ana.call(playersApi.report, at(rui, REPORT));
  await operator.call(moderationApi.closeReport, at(await openReport(), body));
  await ana.call(chatApi.report, at(await say(server, rui, ana, 'Buy now'), REPORT));
  await operator.call(moderationApi.removeContent, at(await openReport(), body));
  await operator.call(accountModerationApi.voidMatch, about(await playMatch(rui, ana)));
  await operator.call(accountModerationApi.handCourt, about((await addCourt(ana)).id));

  await rui.call(appealsApi.send, { body: { text: 'It wasn’t me.' } });
  await operator.call(moderationApi.answerAppeal, at((await ruisCase()).appeal, body));
  await operator.call(accountModerationApi.suspend, at(rui, body));
  await operator.call(accountModerationApi.restore, at(rui, body));
  await operator.call(
    accountModerationApi.correctBirthDate,
    at(rui, { ...body, birthDate: '1980-01-01' }),
  );
  await operator.call(accountModerationApi.erase, at(rui, body));
};
