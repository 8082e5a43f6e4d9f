/** Everything about me that others see, and the way to delete the account. */
import type { City } from '@core/api/cities';
import { profileApi, type OwnProfile } from '@core/api/profile';
import { t } from '@core/language';
import { SPORT_NAMES, STARTING_LEVEL } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import CityField from '@/components/cities/CityField';
import {
  Action,
  ChipChoices,
  EditFrame,
  optionsFrom,
  PageFrame,
  SubmitAction,
} from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import PhotoEditor from '@/components/profile/PhotoEditor';
import PlayFields from '@/components/profile/PlayFields';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAccount, useLeaveGuard, useServerData } from '@/hooks';
import { ask, toast, type Question } from '@/stores/prompts';

const stopPlayingQuestion = (): Question => ({
  title: t('Save without a sport?'),
  message: t(
    'You leave search and the rankings, and can’t invite anyone or log a match. Your levels, times, About and points are kept, and come back when you pick a sport again.',
  ),
  confirmLabel: t('Save without a sport'),
  cancelLabel: t('Keep editing'),
});

function ProfileEditor({ profile }: { profile: OwnProfile }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const [city = account.town, setCity] = useState<City>();
  const { form, value, change } = useProfileForm(profile, () => {
    toast(t('Profile saved.'));
    navigation.goBack();
  });
  useLeaveGuard(form.formState.isDirty && !form.isBusy);

  async function submit(): Promise<void> {
    const stopsPlaying = value.levels.length === 0 && profile.levels.length > 0;
    if (!stopsPlaying || (await ask(stopPlayingQuestion()))) form.submit();
  }

  return (
    <PageFrame
      title={t('Edit profile')}
      footer={<SubmitAction form={{ ...form, submit }} label={t('Save')} />}
    >
      <PhotoEditor />
      <FormText control={form.control} name="name" label={t('Full name')} autoCapitalize="words" />
      <CityField
        value={city}
        hint={t('Your points move with you.')}
        onChange={(picked) => {
          setCity(picked);
          change({ cityId: picked.id });
        }}
      />
      {value.levels.length > 0 && (
        <FormText control={form.control} name="about" label={t('About you')} multiline />
      )}
      <ChipChoices
        label={t('Sports')}
        options={optionsFrom(SPORT_NAMES)}
        value={value.levels.map(({ sport }) => sport)}
        error={form.formState.errors.levels?.message}
        onChange={(sports) =>
          change({
            levels: sports.map(
              (sport) =>
                [...value.levels, ...profile.levels, ...profile.formerLevels].find(
                  (own) => own.sport === sport,
                ) ?? {
                  sport,
                  level: STARTING_LEVEL,
                },
            ),
          })
        }
      />
      <PlayFields value={value} onChange={change} />
      <Action
        kind="danger"
        label={t('Delete account')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </PageFrame>
  );
}

export default function EditProfileScreen(): ReactNode {
  return (
    <EditFrame title={t('Edit profile')} source={useServerData(profileApi.get, {})}>
      {(profile) => <ProfileEditor profile={profile} />}
    </EditFrame>
  );
}
