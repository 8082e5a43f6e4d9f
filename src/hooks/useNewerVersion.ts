import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** When what a form edits changes elsewhere, the fields that the user hasn't changed follow it. */
export function useNewerVersion<Input extends FieldValues>(
  { getValues, setValue }: Pick<UseFormReturn<Input>, 'getValues' | 'setValue'>,
  latest: FieldValues,
): void {
  const filledFrom = useRef(latest);
  useEffect(() => {
    const earlier = filledFrom.current;
    if (latest.version === earlier.version) return;
    filledFrom.current = latest;
    for (const name of Object.keys(latest) as Path<Input>[]) {
      if (isEqual(getValues(name), earlier[name])) setValue(name, latest[name]);
    }
  }, [getValues, setValue, latest]);
}
