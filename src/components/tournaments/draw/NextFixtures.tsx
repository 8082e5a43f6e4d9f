/** My next match in an event, or each of my children's. */
import { poolOfBand } from '@core/age';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { nextFixtureOf } from '@core/tournament';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted } from '@/services/format';
import { drawViewOf } from '@/services/tournaments/drawView';
import { formatBooking } from '@/services/tournaments/format';
import { useColors } from '@/theme';
import { SvgIcon, ItemRow, Panel, Row, Tag, AppText } from '../../common';

interface Props {
  event: Tournament;
  /** Away from the event's own screen, it names the event and leads there. */
  opensEvent?: boolean;
}

export default function NextFixtures({ event, opensEvent }: Props): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const isMyPool = useAccount().pool === poolOfBand(event.ageBand);
  const view = drawViewOf(event);
  if (event.status !== 'running') return null;
  return event.entries.map(({ id, name, isMine, state }) => {
    const fixture = isMine && state === 'in' && nextFixtureOf(view, id);
    if (!fixture) return null;
    const opponent = fixture.a.id === id ? fixture.b : fixture.a;
    const open = (): void =>
      opensEvent
        ? navigation.navigate('Tournament', { id: event.id })
        : navigation.navigate('Fixture', { id: event.id, no: String(fixture.no) });
    return (
      <Panel key={id} onPress={open}>
        <Row wrap>
          <Tag
            tone="ball"
            label={isMyPool ? t('Your next match') : t('Next for {name}', { name })}
          />
          <AppText variant="labelLarge">{formatBooking(fixture, event.timeZone)}</AppText>
        </Row>
        <ItemRow
          title={t('Against {name}', { name: opponent.name })}
          detail={dotted(opensEvent && event.fullName, fixture.name)}
          end={<SvgIcon icon={chevronRight} color={colors.outline} />}
        />
      </Panel>
    );
  });
}
