/** Adds a category to an event. */
import { categoriesApi } from '@core/api/tournamentCategories';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import CategoryBuilder from '@/components/tournaments/builder/CategoryBuilder';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function NewCategoryScreen({
  route: { params },
  navigation,
}: ScreenProps<'NewCategory'>): ReactNode {
  return (
    <OrganiserFrame title={t('New category')} id={params.id}>
      {(event) => (
        <CategoryBuilder
          event={event}
          save={async (body) =>
            navigation.popTo('Tournament', await call(categoriesApi.add, { params, body }))
          }
        />
      )}
    </OrganiserFrame>
  );
}
