import type { ReactNode } from 'react';

export default function AccountMenu(): ReactNode {
  return null;
}
