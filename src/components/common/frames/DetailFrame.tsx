/** A screen about one thing. It owns the loading, error and offline states. */
import type { ReactNode } from 'react';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import PageFrame from './PageFrame';
import WaitingFrame from './WaitingFrame';

interface Props<Data> {
  title?: string;
  source: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  actions?: (data: Data) => ReactNode;
  footer?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export default function DetailFrame<Data>({
  title,
  source,
  actions,
  footer,
  children,
}: Props<Data>): ReactNode {
  const { data, error } = source;
  if (data === undefined || isWithdrawn(error)) {
    return <WaitingFrame title={title} source={source} />;
  }
  return (
    <PageFrame title={title} actions={actions?.(data)} footer={footer?.(data)}>
      {children(data)}
    </PageFrame>
  );
}
