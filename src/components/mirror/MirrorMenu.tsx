import type { ReactNode } from 'react';

export default function MirrorMenu(): ReactNode {
  return null;
}
