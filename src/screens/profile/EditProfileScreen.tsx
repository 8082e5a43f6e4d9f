/** Everything about me that others see, and the way to delete the account. */
import { profileApi, type PlayProfile } from '@core/api/profile';
import { SPORT_NAMES, STARTING_LEVEL } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import CityField from '@/components/cities/CityField';
import {
  Action,
  ChipChoices,
  EditFrame,
  FormText,
  optionsFrom,
  PageFrame,
  SubmitAction,
} from '@/components/common';
import PhotoEditor from '@/components/profile/PhotoEditor';
import PlayFields from '@/components/profile/PlayFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useAccount, useLeaveGuard, useServerData } from '@/hooks';
import { toast } from '@/stores/prompts';

const TITLE = 'Edit profile';

function ProfileEditor({ profile }: { profile: PlayProfile }): ReactNode {
  const navigation = useNavigation();
  const [city, setCity] = useState(useAccount().city);
  const { form, value, change } = useProfileForm(profile, () => {
    toast('Profile saved.');
    navigation.goBack();
  });
  useLeaveGuard(form.formState.isDirty && !form.isBusy);

  return (
    <PageFrame title={TITLE} footer={<SubmitAction form={form} label="Save" />}>
      <PhotoEditor />
      <FormText control={form.control} name="name" label="Full name" autoCapitalize="words" />
      <CityField
        value={city}
        hint="Your points move with you."
        onChange={(picked) => {
          setCity(picked);
          change({ cityId: picked.id });
        }}
      />
      {value.levels.length > 0 && (
        <FormText control={form.control} name="about" label="About you" multiline />
      )}
      <ChipChoices
        label="Sports"
        options={optionsFrom(SPORT_NAMES)}
        value={value.levels.map(({ sport }) => sport)}
        error={form.formState.errors.levels?.message}
        onChange={(sports) =>
          change({
            levels: sports.map(
              (sport) =>
                [...value.levels, ...profile.levels].find((own) => own.sport === sport) ?? {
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
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </PageFrame>
  );
}

export default function EditProfileScreen(): ReactNode {
  return (
    <EditFrame title={TITLE} source={useServerData(profileApi.get, {})}>
      {(profile) => <ProfileEditor profile={profile} />}
    </EditFrame>
  );
}
