import type { ReactNode } from 'react';

export default function InvitesMenu(): ReactNode {
  return null;
}
