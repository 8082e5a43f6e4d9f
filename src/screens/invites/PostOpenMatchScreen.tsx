/** Offers places in a match to the city. */
import { openMatchesApi, openPlaces } from '@core/api/invites';
import { profileApi, type PlayProfile } from '@core/api/profile';
import { levelsAround, mostGuests } from '@core/invites';
import { t } from '@core/language';
import { usualDiscipline, type Sport } from '@core/profile';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  Callout,
  ChipChoices,
  EditFrame,
  FormText,
  PageFrame,
  Panel,
  SubmitAction,
} from '@/components/common';
import { NO_TIME, planDraft, timeAndCourtOf } from '@/components/invites/compose/drafts';
import KindFields from '@/components/invites/compose/KindFields';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import LevelRangeFields from '@/components/profile/LevelRangeFields';
import { useAccount, useLeaveGuard, useServerData, useServerForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

const screenTitle = (): string => t('Post a match');

const openMatchDraft = planDraft.extend(openPlaces.shape);

function Audience(): ReactNode {
  const { pool, city } = useAccount();
  const isHidden = useServerData(profileApi.preferences, {}).data?.isHidden;

  return (
    <Callout
      text={
        pool === 'youth' || isHidden
          ? t(
              'Only your connections will see your name, the time and the court until the match is full.',
            )
          : t(
              'Players in {city} will see your name, the time and the court until the match is full.',
              { city: city.name },
            )
      }
    />
  );
}

function OpenMatchEditor({
  levels,
  shown,
}: Pick<PlayProfile, 'levels'> & { shown?: Sport }): ReactNode {
  const navigation = useNavigation();
  const { city, sports } = useAccount();
  const first = sports.find((own) => own === shown) ?? sports[0];
  const rangeIn = (sport: string) => levelsAround(levels.find((own) => own.sport === sport)?.level);
  const form = useServerForm(
    openMatchDraft,
    {
      ...rangeIn(first),
      sport: first,
      discipline: usualDiscipline(first),
      playersWanted: mostGuests('doubles'),
      startsAt: NO_TIME,
      court: null,
      note: '',
    },
    async ({ startsAt, court, ...plan }): Promise<void> => {
      const body = {
        ...plan,
        ...timeAndCourtOf({ startsAt, court }, city.timeZone),
        playersWanted: Math.min(plan.playersWanted, mostGuests(plan.discipline)),
      };
      const { id } = await call(openMatchesApi.post, { body });
      toast(t('Match posted.'));
      navigation.dispatch(StackActions.replace('Invite', { id }));
    },
  );
  const { sport, discipline, playersWanted, minLevel, maxLevel, note } = form.watch();
  useLeaveGuard(Boolean(note) && !form.isBusy);

  return (
    <FormProvider {...form}>
      <PageFrame
        title={screenTitle()}
        footer={<SubmitAction form={form} label={t('Post match')} />}
      >
        <KindFields
          sports={sports}
          onSportChange={(picked) => {
            form.setValue('minLevel', rangeIn(picked).minLevel);
            form.setValue('maxLevel', rangeIn(picked).maxLevel);
          }}
        />
        {discipline === 'doubles' && (
          <ChipChoices
            label={t('Who do you need?')}
            options={[
              { value: 1, label: t('A fourth') },
              { value: 2, label: t('Two players') },
              { value: 3, label: t('Three players') },
            ]}
            value={playersWanted}
            onChange={(wanted) => form.setValue('playersWanted', wanted)}
          />
        )}
        <Panel tight>
          <LevelRangeFields value={{ minLevel, maxLevel }} onChange={form.setValues} />
        </Panel>
        <WhenAndWhereFields city={city} sport={sport} playerIds={[]} />
        <FormText control={form.control} name="note" label={t('Note (optional)')} />
        <Audience />
      </PageFrame>
    </FormProvider>
  );
}

export default function PostOpenMatchScreen({ route }: ScreenProps<'PostOpenMatch'>): ReactNode {
  return (
    <EditFrame title={screenTitle()} source={useServerData(profileApi.get, {})}>
      {({ levels }) => <OpenMatchEditor levels={levels} shown={route.params?.sport} />}
    </EditFrame>
  );
}
