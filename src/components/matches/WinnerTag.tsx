/** The crown that marks who won. */
import crown from '@iconify-icons/mdi/crown';
import type { ReactNode } from 'react';
import { Tag } from '../common';

export default function WinnerTag(): ReactNode {
  return <Tag tone="ball" icon={crown} label="Winner" />;
}
