/** The city's week in totals. */
import { pulseApi, type Pulse } from '@core/api/club/pulse';
import { currentLocale, t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import pulseIcon from '@iconify-icons/mdi/pulse';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import DayBars from '@/components/club/DayBars';
import {
  Column,
  DetailFrame,
  Heading,
  ItemRow,
  Meter,
  Panel,
  StatusMessage,
  Row,
  StatTiles,
  AppText,
} from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import { openPath } from '@/navigation/openPath';

const countMatches = (count: number): string =>
  t('{count, plural, one {# match} other {# matches}}', { count });

function describeChange(change: number): string {
  if (change === 0) return t('As many as the week before.');
  const count = Math.abs(change);
  return change > 0
    ? t('{count} more than the week before.', { count })
    : t('{count} fewer than the week before.', { count });
}

function Week({ pulse }: { pulse: Pulse }): ReactNode {
  const navigation = useNavigation();
  const { days, matchesTheWeekBefore, players, openMatches, sports, courts } = pulse;
  const { city } = useAccount();
  const total = sumBy(days, ({ matches }) => matches);
  const peak = Math.max(...days.map(({ matches }) => matches));
  if (total === 0) {
    return (
      <StatusMessage
        icon={pulseIcon}
        title={t('A quiet week in {city}', { city: city.name })}
        message={t('No match has been confirmed here in the last seven days.')}
        action={{ label: t('Find someone to play'), onPress: () => openPath('/players') }}
      />
    );
  }
  return (
    <>
      <Heading>{t('{city}, the last seven days', { city: city.name })}</Heading>
      <StatTiles
        stats={[
          {
            value: total.toLocaleString(currentLocale()),
            label: total === 1 ? t('Match') : t('Matches'),
          },
          {
            value: players.toLocaleString(currentLocale()),
            label: players === 1 ? t('Player') : t('Players'),
          },
          { value: openMatches.toLocaleString(currentLocale()), label: t('matches::Open to join') },
        ]}
      />
      <Panel title={t('Matches by day')}>
        <DayBars
          describe={({ day, value }) => t('{day}, matches: {value}', { day, value })}
          days={days.map(({ day, matches }) => ({
            day,
            value: matches,
            isMarked: matches === peak,
          }))}
        />
        <AppText tone="muted">{describeChange(total - matchesTheWeekBefore)}</AppText>
      </Panel>
      <Panel title={t('By sport')}>
        {sports.map(({ sport, matches }) => (
          <Column key={sport} gap="xs">
            <Row>
              <AppText grow>{SPORT_NAMES[sport]}</AppText>
              <AppText tone="muted">{countMatches(matches)}</AppText>
            </Row>
            <Meter label={SPORT_NAMES[sport]} share={matches / total} />
          </Column>
        ))}
      </Panel>
      {courts.length > 0 && (
        <Panel title={t('Busiest courts')}>
          <Column>
            {courts.map(({ id, name, matches }) => (
              <ItemRow
                key={id}
                title={name}
                detail={countMatches(matches)}
                onPress={() => navigation.navigate('Court', { id })}
              />
            ))}
          </Column>
        </Panel>
      )}
    </>
  );
}

export default function PulseScreen(): ReactNode {
  return (
    <DetailFrame title={t('City pulse')} source={useServerData(pulseApi.get, {})}>
      {(pulse) => <Week pulse={pulse} />}
    </DetailFrame>
  );
}
