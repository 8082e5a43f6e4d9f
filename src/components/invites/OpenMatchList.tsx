import type { ReactNode } from 'react';

interface Props {
  header: ReactNode;
}

export default function OpenMatchList(_: Props): ReactNode {
  return null;
}
