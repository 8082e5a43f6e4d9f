/** My next match in an event, or each of my children's. */
import type { Tournament } from '@core/api/tournamentShapes';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNextFixtures } from '@/hooks/tournaments/useNextFixtures';
import { useColors } from '@/theme';
import { SvgIcon, ItemRow, Panel, Row, Tag, AppText } from '../../common';

export default function NextFixtures({ event }: { event: Tournament }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  return useNextFixtures(event).map(({ entryId, fixture, whose, against, booking }) => (
    <Panel
      key={entryId}
      onPress={() => navigation.navigate('Fixture', { id: event.id, no: String(fixture.no) })}
    >
      <Row wrap>
        <Tag tone="ball" label={whose} />
        <AppText variant="labelLarge">{booking}</AppText>
      </Row>
      <ItemRow
        title={against}
        detail={fixture.name}
        end={<SvgIcon icon={chevronRight} color={colors.outline} />}
      />
    </Panel>
  ));
}
