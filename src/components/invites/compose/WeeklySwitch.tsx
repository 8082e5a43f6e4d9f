/** Makes a match repeat, and says on which day once it has one. */
import { t } from '@core/language';
import { weekdayOf, type WallTime } from '@core/time';
import type { ReactNode } from 'react';
import { formatWeekly } from '@/services/invites/gameWords';
import { SwitchRow } from '../../common';
import { wallTime } from './drafts';

interface Props {
  startsAt: WallTime;
  value: boolean;
  onChange: (isWeekly: boolean) => void;
}

export default function WeeklySwitch({ startsAt, ...field }: Props): ReactNode {
  return (
    <SwitchRow
      {...field}
      label={t('Every week')}
      detail={
        field.value && wallTime.safeParse(startsAt).success
          ? formatWeekly({ weekday: weekdayOf(startsAt.day), time: startsAt.time })
          : t('We ask your regulars who’s in.')
      }
    />
  );
}
