/** A screen's action bar. While it is in view, a passing message shows above it. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import ActionBar from '../ActionBar';

export const useFooterHeight = create<number>(() => 0);

export default function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { size, onLayout } = useMeasuredSize();
  const height = size?.height ?? 0;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useFooterHeight.setState(height);
    return () => useFooterHeight.setState(0);
  }, [isFocused, height]);
  return <ActionBar onLayout={onLayout}>{children}</ActionBar>;
}
