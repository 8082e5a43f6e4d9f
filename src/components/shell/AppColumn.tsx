/** The app is an upright column, except on a screen that turns with the phone. */
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSideways } from '@/hooks/useIsSideways';
import { allowTurning } from '@/services/device/orientation';
import { useTurning } from '@/stores/turning';
import { COLUMN_WIDTH } from '@/theme';

interface Props {
  backgroundColor: string;
  children: ReactNode;
}

export default function AppColumn({ backgroundColor, children }: Props): ReactNode {
  const canTurn = useTurning((turning) => turning.canTurn);
  useEffect(() => allowTurning(canTurn), [canTurn]);
  const maxWidth = useIsSideways() ? undefined : COLUMN_WIDTH;
  return <View style={[styles.column, { backgroundColor, maxWidth }]}>{children}</View>;
}

const styles = StyleSheet.create({ column: { flex: 1, width: '100%', overflow: 'hidden' } });
