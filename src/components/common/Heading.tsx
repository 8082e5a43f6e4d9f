/** The title of a part of a screen. */
import type { ReactNode } from 'react';
import AppText from './AppText';

interface Props {
  children: string;
}

export default function Heading({ children }: Props): ReactNode {
  return (
    <AppText variant="titleMedium" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}
