/** What a group is and who is in it, with the ways to join, leave and report it. */
import { groupsApi, removedFromGroupText, type GroupDetail } from '@core/api/club/groups';
import { t } from '@core/language';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import GroupMembers from '@/components/club/groups/GroupMembers';
import {
  Action,
  Callout,
  CourtBanner,
  DetailFrame,
  IconAction,
  AppText,
} from '@/components/common';
import ReportAction from '@/components/common/ReportAction';
import { useAction, useServerData } from '@/hooks';
import { call } from '@/services/api/client';

interface Props {
  route: { params: { id: string } };
}

function whatLeavingDoes({ size, isHost }: GroupDetail): string {
  if (size === 1)
    return t('You’re its last member, so the group and its messages will be deleted.');
  return isHost
    ? t('Its longest-standing member becomes the host.')
    : t('Your messages stay, and you can join again.');
}

export default function GroupAboutScreen({ route: { params } }: Props): ReactNode {
  const navigation = useNavigation();
  const join = useAction(groupsApi.join);
  const leave = useAction(groupsApi.leave, {
    onDone: () => navigation.dispatch(StackActions.popTo('ClubGroups')),
  });

  function confirmLeaving(group: GroupDetail): void {
    const question = {
      title: t('Leave this group?'),
      message: whatLeavingDoes(group),
      confirmLabel: t('Leave'),
    };
    void leave.runIfSure(question, { params });
  }

  return (
    <DetailFrame
      title={t('Group')}
      source={useServerData(groupsApi.get, { params })}
      actions={({ isHost }) =>
        isHost ? (
          <IconAction
            icon={pencil}
            label={t('Edit group')}
            onPress={() => navigation.navigate('EditClubGroup', params)}
          />
        ) : (
          <ReportAction
            title={t('Report this group')}
            send={(body) => call(groupsApi.report, { params, body })}
          />
        )
      }
      footer={(group) =>
        group.isJoined ? (
          <Action
            kind="danger"
            label={t('Leave group')}
            isBusy={leave.isBusy}
            onPress={() => confirmLeaving(group)}
          />
        ) : group.isRemoved ? (
          <Callout text={removedFromGroupText()} />
        ) : (
          <Action
            label={t('Join group')}
            isBusy={join.isBusy}
            onPress={() => join.run({ params })}
          />
        )
      }
    >
      {(group) => (
        <>
          <CourtBanner>
            <AppText variant="headlineSmall" tone="onCourt">
              {group.name}
            </AppText>
            {group.about ? <AppText tone="onCourtMuted">{group.about}</AppText> : null}
          </CourtBanner>
          <GroupMembers group={group} />
        </>
      )}
    </DetailFrame>
  );
}
