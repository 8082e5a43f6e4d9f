import { contactsApi, type Box } from '@core/api/contacts';
import { useServerData } from '..';

export function useContactBadges(): Record<Box, number> {
  return useServerData(contactsApi.badges, {}).data ?? { received: 0, sent: 0 };
}
