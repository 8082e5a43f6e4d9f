import { t } from '@core/language';

/** A page can't open the browser's settings, so it says where they are. */
export const permissionHelp = {
  steps: (): string => t('Allow it in this site’s settings, behind the icon beside the address.'),
};
