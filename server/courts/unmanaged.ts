import { NO_CONTACT } from '@core/api/contactDetails';
import { foldForSearch } from '@core/text';
import type { courts } from './tables';

/** What a court holds in place of all that only a manager can say. */
export const UNMANAGED = {
  status: 'published',
  about: '',
  contact: NO_CONTACT,
  hours: [],
  isPartner: false,
} satisfies Partial<typeof courts.$inferInsert>;

export const searchWordsOf = ({ name, address }: { name: string; address: string }): string =>
  ` ${foldForSearch(`${name} ${address}`)}`;
