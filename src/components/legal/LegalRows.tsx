/** Links to Privacy, Terms and Contact. */
import emailOutline from '@iconify-icons/mdi/email-outline';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

const PAGES = [
  { name: 'Privacy', icon: shieldLock },
  { name: 'Terms', icon: fileDocument },
  { name: 'Contact', icon: emailOutline },
] as const;

export default function LegalRows(): ReactNode {
  const navigation = useNavigation();
  return PAGES.map(({ name, icon }) => (
    <ItemRow key={name} icon={icon} title={name} onPress={() => navigation.navigate(name)} />
  ));
}
