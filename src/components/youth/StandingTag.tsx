/** An account's standing, for its guardian or an operator. */
import type { Standing } from '@core/api/access';
import type { ReactNode } from 'react';
import { Tag, type Tone } from '../common';

const LOOKS: Record<Standing, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'mint' },
  awaiting_guardian: { label: 'Not approved', tone: 'caution' },
  revoked: { label: 'Revoked', tone: 'caution' },
  age_mismatch: { label: 'Age in doubt', tone: 'caution' },
  suspended: { label: 'Suspended', tone: 'error' },
  deleted: { label: 'Deleted', tone: 'plain' },
};

interface Props {
  standing: Standing;
}

export default function StandingTag({ standing }: Props): ReactNode {
  return <Tag {...LOOKS[standing]} />;
}
