/** Notices about results. Each ends with the players, the score and the event. */
import { t } from '@core/language';
import type { Names } from '../names';

/** The name is the actor's. An organiser who didn't play has none, so that no adult is attached for a child. */
function aboutResult(sentence: (name: string) => string) {
  return ({ playerOrOrganiser, result }: Names<'playerOrOrganiser' | 'result'>): string =>
    [sentence(playerOrOrganiser), result].join(' ').trim();
}

export const MATCH_NOTICES = {
  resultSent: aboutResult((name) => t('{name} sent a result for you to confirm.', { name })),
  resultSentAgain: aboutResult((name) =>
    t('{name} sent a result again for you to confirm.', { name }),
  ),
  resultClaimed: aboutResult((name) =>
    t('{name} claimed a guest’s place, so this result waits for confirmation.', { name }),
  ),
  resultConfirmed: aboutResult((name) => t('{name} confirmed your match.', { name })),
  resultDisputed: aboutResult((name) => t('{name} disputed a result that you entered.', { name })),
  resultFlagged: aboutResult((name) =>
    t('{name} asked the organiser to check your result.', { name }),
  ),
  resultWithdrawn: aboutResult((name) => t('{name} withdrew a result.', { name })),
  resultCorrected: aboutResult((name) =>
    t('{name} entered your result again, and it needs a new confirmation.', { name }),
  ),
  resultRedated: aboutResult((name) => t('{name} corrected the day of your match.', { name })),
  resultUpheld: aboutResult((name) => t('{name} checked your result, and kept it.', { name })),
  resultUndone: aboutResult((name) =>
    t('{name} undid your result in an event, so it doesn’t count.', { name }),
  ),
  resultRestored: aboutResult(() => t('Your match is back to the result that you had confirmed.')),
  resultReopened: aboutResult(() => t('Your match is back to the result that was first logged.')),
  resultLeftEvent: aboutResult(() =>
    t('Your match is no longer part of its event. It stays in your history.'),
  ),
  resultLostEvent: aboutResult(() =>
    t('A result of yours was withdrawn, since its event was removed.'),
  ),
  resultLostPlayer: aboutResult(() =>
    t('A result was withdrawn, since one of its players can no longer answer it.'),
  ),
  resultStruckOut: aboutResult(() =>
    t('One of your matches was struck out, and no longer counts.'),
  ),
  resultExpired: aboutResult(() => t('A match that you logged expired without a confirmation.')),
  alreadyLoggedAsFriendly: aboutResult(() =>
    t('The match that you logged was already in as a friendly, so it isn’t confirmed yet.'),
  ),
  alreadyLoggedAsRanked: aboutResult(() =>
    t('The match that you logged was already in as ranked, so it isn’t confirmed yet.'),
  ),
  eventResultLogged: aboutResult(() =>
    t('Players logged a match of your event. Check it and enter its result.'),
  ),
  eventResultDisputed: aboutResult(() => t('A player says that a result in your event is wrong.')),
  eventResultStruckOut: aboutResult(() =>
    t('A result in your event was struck out, and earns no points.'),
  ),
  eventResultExpired: aboutResult(() =>
    t('A result in your event expired without a confirmation.'),
  ),
};
