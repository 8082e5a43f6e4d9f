/** One line of weather for a court on a day; nothing when the forecast doesn't reach that day. */
import { courtsApi } from '@core/api/courts';
import { SKY_NAMES } from '@core/forecast';
import { t } from '@core/language';
import type { Day } from '@core/time';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { formatRain, formatTemperature } from '@/services/courts/units';
import { dotted } from '@/services/format';
import { useColors } from '@/theme';
import { SvgIcon, Row, AppText } from '../common';
import { SKY_ICONS } from './skyIcons';

interface Props {
  courtId: string;
  day: Day;
  /** On the green banner. */
  onCourt?: boolean;
}

export default function DayForecast({ courtId, day, onCourt }: Props): ReactNode {
  const colors = useColors();
  const { data } = useServerData(courtsApi.forecast, { params: { id: courtId } });
  const weather = data?.days.find((known) => known.day === day);
  if (!weather) return null;
  const color = onCourt ? colors.onCourtMuted : colors.onSurfaceVariant;
  const rain = formatRain(weather);
  return (
    <Row>
      <SvgIcon icon={SKY_ICONS[weather.sky]} size={18} color={color} />
      <AppText grow style={{ color }}>
        {dotted(
          SKY_NAMES[weather.sky],
          `${formatTemperature(weather.high)} / ${formatTemperature(weather.low)}`,
          rain && t('Rain {rain}', { rain }),
        )}
      </AppText>
    </Row>
  );
}
