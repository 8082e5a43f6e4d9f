import { MOST_UNREAD } from '@core/chat';
import type { ReactNode } from 'react';
import { Tag } from '../common';

interface Props {
  count: number;
}

export default function UnreadTag({ count }: Props): ReactNode {
  if (count === 0) return null;
  return <Tag tone="ball" label={`${count < MOST_UNREAD ? count : 'Many'} new`} />;
}
