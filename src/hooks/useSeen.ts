/** Tells the server what the user has seen. */
import { PAGE_SIZE } from '@core/api/fields';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { onBackOnline } from '@/stores/connection';
import { useIsInView } from './useIsInView';

interface Entry {
  id: string;
  at: string;
  isNew: boolean;
}

const REPORT_RETRIES = 3;

/** Reports these entries, a page at a time, while their screen is in front. What fails just stays new. */
export function useReportSeen<Item extends Entry>(
  entries: Item[],
  report: (entries: Item[]) => Promise<unknown>,
): void {
  const isInView = useIsInView();
  const page = entries.slice(0, PAGE_SIZE);
  const pageKey = page.map(({ id, at }) => id + at).join();
  const { mutate } = useMutation({
    mutationFn: async () => page.length > 0 && report(page),
    retry: REPORT_RETRIES,
  });
  useEffect(() => {
    if (!isInView || !pageKey) return;
    mutate();
    return onBackOnline(mutate);
  }, [isInView, pageKey, mutate]);
}

/** Whether an entry was new at any time in this visit, so that its mark outlasts the report. */
export function useWasNew(entries: Entry[]): (entry: Entry) => boolean {
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = entries.filter(({ id, isNew }) => isNew && !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);
  return ({ id }) => newIds.includes(id);
}
