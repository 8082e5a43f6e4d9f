import type { ReactNode } from 'react';

export default function NextMatchStrip(): ReactNode {
  return null;
}
