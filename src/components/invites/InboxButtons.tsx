import type { ReactNode } from 'react';

export default function InboxButtons(): ReactNode {
  return null;
}
