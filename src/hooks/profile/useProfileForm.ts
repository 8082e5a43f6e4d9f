import { profileApi, profileForm, type OwnProfile, type ProfileForm } from '@core/api/profile';
import { useWatch } from 'react-hook-form';
import { useServerForm, type ServerForm } from '../useServerForm';
import { untilReloaded } from '@/services/api/refresh';
import { call } from '@/services/api/client';

interface ProfileEditing {
  form: ServerForm<ProfileForm, ProfileForm>;
  value: ProfileForm;
  change: (changes: Partial<ProfileForm>) => void;
}

export function useProfileForm(profile: OwnProfile, onSaved?: () => void): ProfileEditing {
  const form = useServerForm(profileForm, profile, async (body) => {
    await call(profileApi.update, { body });
    await untilReloaded();
    onSaved?.();
  });
  return {
    form,
    value: useWatch({ control: form.control }) as ProfileForm,
    change(changes) {
      for (const [field, value] of Object.entries(changes)) {
        form.setValue(field as keyof ProfileForm, value, {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
  };
}
