/** Holds a form back until the server has been asked, so that it never starts from a stale copy. */
import { useState, type ReactNode } from 'react';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import WaitingFrame from './WaitingFrame';

interface Props<Data> {
  title: string;
  source: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
    isFetchedAfterMount: boolean;
  };
  /** Draws the form, with its own frame. */
  children: (data: Data) => ReactNode;
}

export default function EditFrame<Data>({ title, source, children }: Props<Data>): ReactNode {
  const { data, error, isFetchedAfterMount } = source;
  const [hasOpened, setOpened] = useState(false);
  if (!hasOpened && isFetchedAfterMount && data !== undefined && !isWithdrawn(error))
    setOpened(true);
  if (hasOpened && data !== undefined) return children(data);
  return <WaitingFrame title={title} source={source} />;
}
