/** The title of a part of a screen. */
import type { ReactNode } from 'react';
import Words from './Words';

interface Props {
  children: string;
}

export default function Heading({ children }: Props): ReactNode {
  return (
    <Words variant="titleMedium" role="heading" aria-level={2}>
      {children}
    </Words>
  );
}
