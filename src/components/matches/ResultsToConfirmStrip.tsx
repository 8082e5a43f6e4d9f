import type { ReactNode } from 'react';

export default function ResultsToConfirmStrip(): ReactNode {
  return null;
}
