/** Switches between the categories of an event that has several. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { categoryOptions, hasCategories } from '@/services/tournaments/categories';
import { ChipChoices } from '../../common';

interface Props {
  event: Tournament;
  onChange: (categoryId: string) => void;
}

export default function CategoryChips({ event, onChange }: Props): ReactNode {
  if (!hasCategories(event)) return null;
  return (
    <ChipChoices
      label={t('event::Category')}
      options={categoryOptions(event)}
      value={event.id}
      onChange={onChange}
    />
  );
}
