import { t } from '@core/language';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';
import { ask } from '@/stores/prompts';

export function mayDiscard(): Promise<boolean> {
  return ask({
    title: t('Discard your changes?'),
    confirmLabel: t('Discard'),
    cancelLabel: t('Keep editing'),
    isDestructive: true,
  });
}

/** Asks before unsaved input is thrown away. Pass false while saving, so that a save can leave. */
export function useLeaveGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
}

/** Counts a sheet's forms that have unsaved input. */
export const SheetGuardContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Asks before a sheet closes on the unsaved input of a form inside it. */
export function useSheetGuard(hasUnsavedInput: boolean): void {
  const setUnsavedForms = use(SheetGuardContext);
  useEffect(() => {
    if (!hasUnsavedInput) return;
    setUnsavedForms?.((count) => count + 1);
    return () => setUnsavedForms?.((count) => count - 1);
  }, [setUnsavedForms, hasUnsavedInput]);
}
