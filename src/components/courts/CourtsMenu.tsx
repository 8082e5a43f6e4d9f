import type { ReactNode } from 'react';

export default function CourtsMenu(): ReactNode {
  return null;
}
