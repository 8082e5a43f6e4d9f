import type { ReactNode } from 'react';

export default function PaywallScreen(): ReactNode {
  return null;
}
