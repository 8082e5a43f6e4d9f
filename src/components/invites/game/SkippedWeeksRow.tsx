/** Turns weeks of my game off ahead of time, and skipped ones on again. */
import { gamesApi } from '@core/api/games';
import { otherWeeks, type Weekly } from '@core/invites';
import { t } from '@core/language';
import type { Day } from '@core/time';
import calendarMonth from '@iconify-icons/mdi/calendar-month-outline';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { formatDay } from '@/services/format';
import { formatSkipped, restoreQuestion } from '@/services/invites/skippedWeeks';
import { AppText, ItemRow, Panel, Sheet, SwitchRow } from '../../common';

interface Props {
  weekly: Weekly;
}

function WeekSwitch({ weekly, day }: Props & { day: Day }): ReactNode {
  const change = useAction(gamesApi.setWeek);

  function turn(isPlayed: boolean): void {
    const input = { params: { id: weekly.comingId, day }, body: { isSkipped: !isPlayed } };
    if (day < weekly.day) void change.runIfSure(restoreQuestion(weekly, day), input);
    else change.run(input);
  }

  const isSkipped = weekly.skippedDays.includes(day);
  return (
    <SwitchRow
      label={formatDay(day)}
      detail={isSkipped ? t('week::Skipped') : undefined}
      value={!isSkipped}
      onChange={turn}
    />
  );
}

export default function SkippedWeeksRow({ weekly }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ItemRow
        icon={calendarMonth}
        title={t('Weeks off')}
        detail={formatSkipped(weekly) || t('Skip a holiday ahead of time.')}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('Weeks off')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <AppText tone="muted">
          {t('Turn off the weeks without a game. We’ll tell the regulars.')}
        </AppText>
        <Panel tight>
          {otherWeeks(weekly).map((day) => (
            <WeekSwitch key={day} weekly={weekly} day={day} />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
