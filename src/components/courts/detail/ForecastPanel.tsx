/** A court's next three days. It loads by itself, so the page never waits for it. */
import { courtsApi } from '@core/api/courts';
import type { CourtDetail } from '@core/api/courtShapes';
import { comingWeather, SKY_NAMES, type DayWeather } from '@core/forecast';
import { t } from '@core/language';
import { dayIn, daysAfter, type Day } from '@core/time';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import waterOutline from '@iconify-icons/mdi/water-outline';
import weatherWindy from '@iconify-icons/mdi/weather-windy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerData } from '@/hooks';
import { formatRain, formatTemperature, formatWind } from '@/services/courts/units';
import { dotted, formatDayWith, formatNearDay } from '@/services/format';
import { useColors } from '@/theme';
import { Callout, Column, SvgIcon, Panel, Row, Waiting, AppText, type Icon } from '../../common';
import { SKY_ICONS } from '../skyIcons';

interface Props {
  court: CourtDetail;
}

/** Short enough for a third of a small phone. */
function nameOfDay(day: Day, timeZone: string): string {
  const isNear = day <= daysAfter(dayIn(timeZone, new Date()), 1);
  return isNear
    ? formatNearDay(day, timeZone)
    : upperFirst(formatDayWith(day, { weekday: 'short' }));
}

function OneDay({ weather, day }: { weather: DayWeather; day: string }): ReactNode {
  const colors = useColors();
  const sky = SKY_NAMES[weather.sky];
  const [high, low] = [weather.high, weather.low].map(formatTemperature);
  const rain = formatRain(weather);
  const wind = weather.windKmh === null ? null : formatWind(weather.windKmh);
  const spoken = dotted(
    day,
    sky,
    t('High {high}', { high }),
    t('Low {low}', { low }),
    rain && t('Rain {rain}', { rain }),
    wind && t('Wind {wind}', { wind }),
  );
  const measure = (icon: Icon, text: string | null): ReactNode =>
    text !== null && (
      <Row gap="xs">
        <SvgIcon icon={icon} size={14} color={colors.onSurfaceVariant} />
        <AppText variant="bodySmall" tone="muted">
          {text}
        </AppText>
      </Row>
    );
  return (
    <Column grow gap="xs" accessible role="img" aria-label={spoken} style={styles.day}>
      <AppText variant="labelLarge" centred>
        {day}
      </AppText>
      <SvgIcon
        icon={SKY_ICONS[weather.sky]}
        size={36}
        color={weather.sky === 'clear' ? colors.star : colors.primary}
      />
      <AppText variant="bodySmall" centred style={styles.sky}>
        {sky}
      </AppText>
      <AppText variant="titleMedium" centred>
        {high} <AppText tone="muted">{low}</AppText>
      </AppText>
      {measure(waterOutline, rain)}
      {measure(weatherWindy, wind)}
    </Column>
  );
}

export default function ForecastPanel({ court: { id, city } }: Props): ReactNode {
  const source = useServerData(courtsApi.forecast, { params: { id } });
  const { data, isPending, failureCount } = source;
  // A copy saved on the device may be of days that have passed.
  const days = comingWeather(data?.days ?? [], dayIn(city.timeZone, new Date()));
  if (failureCount > 0 || (!isPending && days.length === 0))
    return <Callout icon={cloudOffOutline} text={t('Forecast unavailable')} />;
  return (
    <Panel title={t('Forecast')}>
      {isPending ? (
        <Waiting source={source} />
      ) : (
        <Row gap="xs" style={styles.days}>
          {days.map((weather) => (
            <OneDay
              key={weather.day}
              weather={weather}
              day={nameOfDay(weather.day, city.timeZone)}
            />
          ))}
        </Row>
      )}
      {data?.credit ? (
        <AppText variant="bodySmall" tone="muted" centred>
          {data.credit}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'stretch' },
  day: { alignItems: 'center' },
  // Keeps the days' figures in line when one sky takes two lines.
  sky: { flexGrow: 1 },
});
