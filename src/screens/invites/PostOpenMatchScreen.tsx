/** Offers places in a match to the city, once or every week. */
import { openMatchesApi, openMatchForm, type OpenMatchForm } from '@core/api/openMatches';
import { profileApi, type PlayProfile } from '@core/api/profile';
import { genderRefusal, levelsAround, mostGuests, usualAdmission } from '@core/invites';
import { t } from '@core/language';
import { usualDiscipline, type Sport } from '@core/profile';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Callout, EditFrame, PageFrame, Panel, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import AdmissionFields from '@/components/invites/compose/AdmissionFields';
import { NO_TIME, planDraft, timeAndCourtOf } from '@/components/invites/compose/drafts';
import KindFields from '@/components/invites/compose/KindFields';
import PlayersWantedField from '@/components/invites/compose/PlayersWantedField';
import WeeklySwitch from '@/components/invites/compose/WeeklySwitch';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import LevelRangeFields from '@/components/profile/LevelRangeFields';
import { useAccount, useLeaveGuard, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

const screenTitle = (): string => t('Post a match');

const openMatchDraft = z.object({ ...openMatchForm.shape, ...planDraft.shape });

/** A singles keeps the number chosen for doubles, in case the player switches back. */
function sized<Draft extends Pick<OpenMatchForm, 'discipline' | 'playersWanted'>>(
  draft: Draft,
): Draft {
  return draft.discipline === 'singles' ? { ...draft, playersWanted: 1 } : draft;
}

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
  gender,
  shown,
}: Pick<PlayProfile, 'levels' | 'gender'> & { shown?: Sport }): ReactNode {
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
        ...sized(plan),
        ...timeAndCourtOf({ startsAt, court }, city.timeZone),
      };
      const { id } = await call(openMatchesApi.post, { body });
      toast(t('Match posted.'));
      navigation.dispatch(StackActions.replace('Invite', { id }));
    },
  );
  const draft = sized(form.watch());
  const { sport, discipline, playersWanted, minLevel, maxLevel, startsAt, note } = draft;
  const { isWeekly = false, admission = usualAdmission(draft), genderRule = 'any' } = draft;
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
          <PlayersWantedField
            value={playersWanted}
            onChange={(wanted) => form.setValue('playersWanted', wanted)}
          />
        )}
        <Panel tight>
          <LevelRangeFields value={{ minLevel, maxLevel }} onChange={form.setValues} />
        </Panel>
        <WhenAndWhereFields city={city} sport={sport} playerIds={[]} />
        <Panel tight>
          <WeeklySwitch
            startsAt={startsAt}
            value={isWeekly}
            onChange={(repeats) => form.setValue('isWeekly', repeats)}
          />
          <AdmissionFields
            value={{ admission, genderRule }}
            onChange={form.setValues}
            genderError={genderRefusal(genderRule, gender)?.reason}
          />
        </Panel>
        <FormText control={form.control} name="note" label={t('Note (optional)')} />
        {admission !== 'invited' && <Audience />}
      </PageFrame>
    </FormProvider>
  );
}

export default function PostOpenMatchScreen({ route }: ScreenProps<'PostOpenMatch'>): ReactNode {
  return (
    <EditFrame title={screenTitle()} source={useServerData(profileApi.get, {})}>
      {({ levels, gender }) => (
        <OpenMatchEditor levels={levels} gender={gender} shown={route.params?.sport} />
      )}
    </EditFrame>
  );
}
