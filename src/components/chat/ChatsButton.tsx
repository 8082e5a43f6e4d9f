import type { ReactNode } from 'react';

export default function ChatsButton(): ReactNode {
  return null;
}
