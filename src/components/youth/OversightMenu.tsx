import type { ReactNode } from 'react';

export default function OversightMenu(): ReactNode {
  return null;
}
