import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask } from '@/stores/prompts';

/** Asks before unsaved input is thrown away. Pass false while saving, so that a save can leave. */
export function useLeaveGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave = await ask({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (mayLeave) navigation.dispatch(data.action);
  });
}
