/** Starts a group, and lets its host change it. */
import { groupForm, groupsApi, type GroupDetail } from '@core/api/club/groups';
import { t } from '@core/language';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Callout, EditFrame, PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import { useLeaveGuard, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

function GroupEditor({ title, group }: { title: string; group?: GroupDetail }): ReactNode {
  const navigation = useNavigation();
  const form = useServerForm(
    groupForm,
    { name: group?.name ?? '', about: group?.about ?? '', version: group?.version },
    async (body) => {
      if (!group)
        return navigation.dispatch(
          StackActions.replace('ClubGroup', await call(groupsApi.create, { body })),
        );
      await call(groupsApi.edit, { params: group, body });
      navigation.goBack();
    },
  );
  useLeaveGuard(form.formState.isDirty && !form.isBusy);
  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={group ? t('Save') : t('Start group')} />}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('Name')}
        hint={t('Such as “Sunday doubles”.')}
      />
      <FormText
        control={form.control}
        name="about"
        label={t('About (optional)')}
        hint={t('Who it’s for, and when you play.')}
        multiline
      />
      <Callout text={t('Any Club member in the city can join, and read what was said before.')} />
    </PageFrame>
  );
}

export function NewGroupScreen(): ReactNode {
  return <GroupEditor title={t('New group')} />;
}

export function EditGroupScreen({ route: { params } }: ScreenProps<'EditClubGroup'>): ReactNode {
  return (
    <EditFrame title={t('Edit group')} source={useServerData(groupsApi.get, { params })}>
      {(group) => <GroupEditor title={t('Edit group')} group={group} />}
    </EditFrame>
  );
}
