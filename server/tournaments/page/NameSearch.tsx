import { t } from '@core/language';
import { LONGEST_NAME } from '@core/tournament';
import type { ReactNode } from 'react';

export default function NameSearch({ name }: { name?: string }): ReactNode {
  return (
    <form role="search" className="on-screen">
      <input
        type="search"
        name="name"
        aria-label={t('Find a name')}
        placeholder={t('Find a name')}
        maxLength={LONGEST_NAME}
        defaultValue={name}
      />
      <button>{t('Search')}</button>
    </form>
  );
}
