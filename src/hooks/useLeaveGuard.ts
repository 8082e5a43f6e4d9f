import { t } from '@core/language';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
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
