import { youthApi } from '@core/api/guardians';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/services/api/client';
import { appParts } from '@/services/parts';

async function checkAge(): Promise<void> {
  const { storeAge } = appParts();
  if (!storeAge || !(await call(youthApi.ageCheck, {})).isDue) return;
  const range = await storeAge.readRange();
  if (!range) return;
  // The store's answer holds more than the range, such as an install's id; that stays here.
  const { lowerBound, upperBound } = range;
  await call(youthApi.answerAgeCheck, { body: { lowerBound, upperBound } });
}

/** Asks the store once for each account. A failure blocks nobody, and the next start tries again. */
export function useAgeCheck(): void {
  const { mutate } = useMutation({ mutationFn: checkAge });
  useEffect(() => mutate(), [mutate]);
}
