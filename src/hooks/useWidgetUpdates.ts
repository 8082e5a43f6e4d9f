import { scheduleApi } from '@core/api/schedule';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { serverQuery } from '@/services/api/serverQuery';
import { showOnWidget } from '@/services/widget/widget';
import { useAccount } from './useAccount';

/** Gives the widget each schedule that the open app learns of. */
export function useWidgetUpdates(): void {
  const enabled = useAccount().standing === 'active';
  const schedule = useQuery({ ...serverQuery(scheduleApi.list, {}), enabled }).data?.items;
  useEffect(() => {
    if (schedule) void showOnWidget(enabled ? schedule : []);
  }, [enabled, schedule]);
}
