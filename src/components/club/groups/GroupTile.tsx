/** A group in a list. It opens the group. */
import type { Group } from '@core/api/club/groups';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column, Panel, Portrait, Row, AppText } from '../../common';
import UnreadTag from '../UnreadTag';

interface Props {
  group: Group;
  detail: string;
  unread?: number;
}

export default function GroupTile({ group: { id, name }, detail, unread = 0 }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('ClubGroup', { id })}>
      <Row gap="md">
        <Portrait person={{ name, photoId: null }} />
        <Column grow>
          <AppText variant="titleMedium">{name}</AppText>
          <AppText tone="muted" numberOfLines={2}>
            {detail}
          </AppText>
        </Column>
        <UnreadTag count={unread} />
      </Row>
    </Panel>
  );
}
