/** Links to Privacy, Terms and Contact. */
import { t } from '@core/language';
import emailOutline from '@iconify-icons/mdi/email-outline';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

const PAGES = [
  { screen: 'Privacy', title: () => t('Privacy'), icon: shieldLock },
  { screen: 'Terms', title: () => t('Terms'), icon: fileDocument },
  { screen: 'Contact', title: () => t('Contact'), icon: emailOutline },
] as const;

export default function LegalRows(): ReactNode {
  const navigation = useNavigation();
  return PAGES.map(({ screen, title, icon }) => (
    <ItemRow key={screen} icon={icon} title={title()} onPress={() => navigation.navigate(screen)} />
  ));
}
