import { MOST_UNREAD } from '@core/chat';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Tag } from '../common';

interface Props {
  count: number;
}

export default function UnreadTag({ count }: Props): ReactNode {
  if (count === 0) return null;
  return (
    <Tag
      tone="ball"
      label={
        count < MOST_UNREAD
          ? t('messages::{count, plural, one {# new} other {# new}}', { count })
          : t('messages::Many new')
      }
    />
  );
}
