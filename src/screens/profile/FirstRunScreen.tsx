/** One short step after sign-up, so that the radar has something to match on. */
import { profileApi, type OwnProfile } from '@core/api/profile';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { EditFrame, PageFrame, SubmitAction, AppText } from '@/components/common';
import PhotoEditor from '@/components/profile/PhotoEditor';
import PlayFields from '@/components/profile/PlayFields';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useServerData } from '@/hooks';

function FirstRunForm({ profile }: { profile: OwnProfile }): ReactNode {
  const { form, value, change } = useProfileForm(profile);
  return (
    <PageFrame
      title={t('How do you play?')}
      footer={<SubmitAction form={form} label={t('Start playing')} />}
    >
      <AppText tone="muted">
        {t('This is how we find partners who suit you. You can change all of it later.')}
      </AppText>
      <PhotoEditor />
      <PlayFields value={value} onChange={change} />
    </PageFrame>
  );
}

export default function FirstRunScreen(): ReactNode {
  return (
    <EditFrame title={t('How do you play?')} source={useServerData(profileApi.get, {})}>
      {(profile) => <FirstRunForm profile={profile} />}
    </EditFrame>
  );
}
