/** Notices about reports. What was removed isn't named, since its name may be what was reported. */
import { t } from '@core/language';

export const MODERATION_NOTICES = {
  reportClosed: (): string => t('Thank you for your report. We’ve looked into it.'),
  reportUpheld: (): string => t('Thank you for your report. We took down what you reported.'),
  profileRemoved: (): string =>
    t(
      'We removed your name, photo and profile text, which broke our terms. You can enter new ones in Edit profile.',
    ),
  messageRemoved: (): string => t('We removed a message of yours that broke our terms.'),
  replyRemoved: (): string => t('We removed your reply to a review, which broke our terms.'),
  eventRemoved: (): string => t('We removed an event of yours that broke our terms.'),
  groupRemoved: (): string => t('We removed a group of yours that broke our terms.'),
};
