import type { Sky } from '@core/forecast';
import weatherCloudy from '@iconify-icons/mdi/weather-cloudy';
import weatherFog from '@iconify-icons/mdi/weather-fog';
import weatherLightningRainy from '@iconify-icons/mdi/weather-lightning-rainy';
import weatherPartlyCloudy from '@iconify-icons/mdi/weather-partly-cloudy';
import weatherPartlyRainy from '@iconify-icons/mdi/weather-partly-rainy';
import weatherPouring from '@iconify-icons/mdi/weather-pouring';
import weatherRainy from '@iconify-icons/mdi/weather-rainy';
import weatherSnowy from '@iconify-icons/mdi/weather-snowy';
import weatherSunny from '@iconify-icons/mdi/weather-sunny';
import type { Icon } from '../common';

export const SKY_ICONS: Record<Sky, Icon> = {
  clear: weatherSunny,
  'partly-cloudy': weatherPartlyCloudy,
  overcast: weatherCloudy,
  fog: weatherFog,
  drizzle: weatherRainy,
  rain: weatherPouring,
  showers: weatherPartlyRainy,
  snow: weatherSnowy,
  thunder: weatherLightningRainy,
};
