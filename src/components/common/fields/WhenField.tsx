/** A day or a time of day, from the phone's own picker. */
import { currentLocale, t } from '@core/language';
import { dayOf } from '@core/time';
import calendar from '@iconify-icons/mdi/calendar';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatDay, formatTimeOfDay } from '@/services/format';
import Action from '../Action';
import FieldBox from './FieldBox';
import Sheet from '../Sheet';
import type { WhenFieldProps } from './whenFieldProps';

const ANY_DAY = '2023-01-01';

export default function WhenField({
  mode,
  value,
  onChange,
  min,
  max,
  ...box
}: WhenFieldProps): ReactNode {
  const { dark } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const isDay = mode === 'date';
  const shown = value ? parseISO(isDay ? value : `${ANY_DAY}T${value}`) : new Date();
  const pick = (date: Date): void => onChange(isDay ? dayOf(date) : lightFormat(date, 'HH:mm'));
  const picker = {
    mode,
    value: shown,
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_: unknown, date: Date) => pick(date),
  };

  return (
    <>
      <FieldBox
        {...box}
        icon={isDay ? calendar : clockOutline}
        text={value && (isDay ? formatDay(value) : formatTimeOfDay(value))}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      <Sheet title={box.label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={currentLocale()}
          themeVariant={dark ? 'dark' : 'light'}
        />
        <Action
          label={t('Done')}
          onPress={() => {
            pick(shown);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
