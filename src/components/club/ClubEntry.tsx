import type { ReactNode } from 'react';

export default function ClubEntry(): ReactNode {
  return null;
}
