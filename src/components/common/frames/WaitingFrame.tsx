/** A whole screen whose data hasn't come. */
import type { ComponentProps, ReactNode } from 'react';
import Waiting from '../Waiting';
import PageFrame from './PageFrame';

interface Props extends ComponentProps<typeof Waiting> {
  title?: string;
}

export default function WaitingFrame({ title, ...waiting }: Props): ReactNode {
  return (
    <PageFrame title={title}>
      <Waiting {...waiting} />
    </PageFrame>
  );
}
