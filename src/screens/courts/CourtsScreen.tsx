import type { ReactNode } from 'react';

export default function CourtsScreen(): ReactNode {
  return null;
}
