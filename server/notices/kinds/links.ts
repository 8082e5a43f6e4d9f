/** Notices that someone has used a link. */
import { t } from '@core/language';
import type { Names } from '../names';

export const LINK_NOTICES = {
  connectedByLink: ({ name }: Names<'name'>): string =>
    t('{name} connected with you through your link.', { name }),
  entryClaimed: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} claimed a guest’s place in {event}.', { name, event }),
};
