/** Notices about courts and their reviews. */
import { t } from '@core/language';
import type { Names } from '../names';

export const COURT_NOTICES = {
  courtReviewed: ({ court }: Names<'court'>): string => t('A player reviewed {court}.', { court }),
  reviewRewritten: ({ court }: Names<'court'>): string =>
    t('A player rewrote their review of {court}, so your reply no longer shows.', { court }),
  reviewAnswered: ({ court }: Names<'court'>): string =>
    t('The manager of {court} replied to your review.', { court }),
  reviewRemoved: ({ court }: Names<'court'>): string =>
    t('We took down your review of {court}.', { court }),
  courtReceived: ({ court }: Names<'court'>): string =>
    t('{court} is now yours to manage. Add your contact to it.', { court }),
  ratedCourtReceived: ({ court }: Names<'court'>): string =>
    t(
      '{court} is now yours to manage. Add your contact to it. A manager can’t rate their court, so your rating is gone.',
      { court },
    ),
  courtHandedOver: ({ court }: Names<'court'>): string =>
    t('We handed {court}, which you listed, to its manager.', { court }),
  courtClaimDeclined: ({ court }: Names<'court'>): string =>
    t('We couldn’t confirm that you manage {court}.', { court }),
  courtRemoved: (): string => t('We took down a court that you listed.'),
};
