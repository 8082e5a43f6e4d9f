/** What a member saves with partner courts, tournaments and brands. */
import { t } from '@core/language';
import qrcode from '@iconify-icons/mdi/qrcode';
import type { ReactNode } from 'react';
import { BrandPerks, PartnerCourts, PartnerTournaments } from '@/components/club/perks/PerkLists';
import { chosenOption, IconAction, optionsFrom, Segments } from '@/components/common';
import type { ScreenProps } from '@/navigation/types';

const LISTS = { courts: PartnerCourts, tournaments: PartnerTournaments, brands: BrandPerks };

export default function PerksScreen({ route, navigation }: ScreenProps<'Perks'>): ReactNode {
  const views = optionsFrom({
    courts: t('Courts'),
    tournaments: t('Tournaments'),
    brands: t('Brands'),
  });
  const view = chosenOption(views, route.params?.view);
  const List = LISTS[view];
  return (
    <List
      title={t('Perks')}
      actions={
        <IconAction
          icon={qrcode}
          label={t('Show card')}
          onPress={() => navigation.navigate('MemberCard')}
        />
      }
      header={
        <Segments
          label={t('Kind of perk')}
          options={views}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      }
    />
  );
}
