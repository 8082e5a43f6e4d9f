/** A new language mounts every screen again, so that no old text stays, with the same screens open. */
import {
  useNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StackParams } from '@/navigation/types';
import { useLocale } from '@/stores/locale';

interface Start {
  locale: string | null;
  initialState?: InitialState;
}

export function useLanguageRestart(): [Start, NavigationContainerRefWithCurrent<StackParams>] {
  const container = useNavigationContainerRef<StackParams>();
  const [start, setStart] = useState<Start>(useLocale.getState);
  useEffect(
    () =>
      useLocale.subscribe(({ locale }) =>
        setStart({ locale, initialState: container.current?.getRootState() }),
      ),
    [container],
  );
  return [start, container];
}
