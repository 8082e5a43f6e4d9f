/** The icons that Paper's own components ask for by name, in place of its 1.3 MB font. */
import check from '@iconify-icons/mdi/check';
import close from '@iconify-icons/mdi/close';
import type { ReactNode } from 'react';
import { SvgIcon, type Icon } from '../common';

const ICONS: Record<string, Icon> = { check, close };

interface Props {
  name: string;
  size: number;
  color?: string;
}

export default function PaperIcon({ name, size, color }: Props): ReactNode {
  return <SvgIcon icon={ICONS[name]} size={size} color={color} />;
}
