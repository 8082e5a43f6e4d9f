/** Matches in my city that are looking for players. */
import { openMatchesApi } from '@core/api/openMatches';
import { profileApi } from '@core/api/profile';
import type { GenderRule } from '@core/invites';
import { t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import accountMultiplePlus from '@iconify-icons/mdi/account-multiple-plus-outline';
import plus from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount, useServerData, useServerList } from '@/hooks';
import { useTownFilter } from '@/hooks/cities/useTownFilter';
import { useShownContest } from '@/hooks/useShownContest';
import { GENDER_RULE_NAMES } from '@/services/invites/gameWords';
import TownFilter from '../cities/TownFilter';
import { Action, ChipChoices, FilterSheet, ListControls, ListFrame, optionsFrom } from '../common';
import InviteTile from './InviteTile';
import JoinAction from './JoinAction';

interface Props {
  views: ReactNode;
}

// A whole city isn't told of each new post, so the list looks again by itself.
const REFRESH_MS = 60_000;

type Filter = 'fitsMe' | 'all' | Sport | GenderRule;

export default function OpenMatchList({ views }: Props): ReactNode {
  const navigation = useNavigation();
  const { sports, pool, city } = useAccount();
  const [filter, setFilter] = useState<Filter>('fitsMe');
  const fitsMe = filter === 'fitsMe';
  const sport = sports.find((own) => own === filter);
  useShownContest({ sport });
  const isWoman = useServerData(profileApi.get, {}).data?.gender === 'woman';
  const genderRules: GenderRule[] = isWoman ? ['women', 'mixed'] : ['mixed'];
  const genderRule = genderRules.find((rule) => rule === filter);
  const town = useTownFilter();
  const source = useServerList(
    openMatchesApi.list,
    { query: { fitsMe, sport, genderRule, onlyMyTown: town.onlyMyTown } },
    { refetchInterval: REFRESH_MS },
  );
  const post = {
    label: t('Post a match'),
    icon: plus,
    onPress: () => navigation.navigate('PostOpenMatch', sport && { sport }),
  };
  const filterNames = {
    fitsMe: t('My level'),
    all: t('sports::All'),
    ...SPORT_NAMES,
    ...GENDER_RULE_NAMES,
  };

  function reset(): void {
    setFilter('all');
    town.onChange(undefined);
  }

  return (
    <ListFrame
      source={source}
      keyOf={({ id }) => id}
      empty={
        town.empty ?? {
          icon: accountMultiplePlus,
          title: fitsMe ? t('No open matches at your level') : t('No open matches yet'),
          message:
            pool === 'youth'
              ? t('Post a time, and your connections can join you.')
              : t('Post a time, and players in {city} can join you.', { city: city.name }),
          action: post,
        }
      }
      header={
        <ListControls
          views={views}
          filters={
            <FilterSheet
              values={[filter !== 'all', town.onlyMyTown]}
              doneLabel={t('Show matches')}
              onReset={reset}
            >
              <ChipChoices
                label={t('Show')}
                options={optionsFrom(filterNames, [
                  'fitsMe',
                  'all',
                  ...(sports.length > 1 ? sports : []),
                  ...genderRules,
                ])}
                value={filter}
                onChange={setFilter}
              />
              <TownFilter {...town} />
            </FilterSheet>
          }
        >
          {Boolean(source.items?.length) && <Action grow kind="tonal" {...post} />}
        </ListControls>
      }
      renderItem={(match) => (
        <InviteTile invite={match}>{!match.me && <JoinAction invite={match} />}</InviteTile>
      )}
    />
  );
}
