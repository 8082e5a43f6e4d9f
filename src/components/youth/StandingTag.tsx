/** An account's standing, for its guardian or an operator. */
import type { Standing } from '@core/api/access';
import { t, translatedTable } from '@core/language';
import type { ReactNode } from 'react';
import { Tag, type Tone } from '../common';

const LOOKS = translatedTable<Record<Standing, { label: string; tone: Tone }>>(() => ({
  active: { label: t('account::Active'), tone: 'mint' },
  awaiting_guardian: { label: t('account::Not approved'), tone: 'caution' },
  revoked: { label: t('account::Revoked'), tone: 'caution' },
  age_mismatch: { label: t('account::Age in doubt'), tone: 'caution' },
  suspended: { label: t('account::Suspended'), tone: 'error' },
  deleted: { label: t('account::Deleted'), tone: 'plain' },
}));

interface Props {
  standing: Standing;
}

export default function StandingTag({ standing }: Props): ReactNode {
  return <Tag {...LOOKS[standing]} />;
}
