/** A button of any shape that shows when it is pressed. */
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export default function Tappable({ style, role = 'button', ...pressable }: Props): ReactNode {
  // On the web, Pressable takes the space bar only as a button.
  function onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }): void {
    if (event.key !== ' ' || pressable.disabled) return;
    event.preventDefault();
    if (!event.repeat) pressable.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...(role !== 'button' && Platform.OS === 'web' && { onKeyDown })}
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
