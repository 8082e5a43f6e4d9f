/** A screen of content that scrolls: a form, a menu, a text. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import ScreenFrame, { useContentPadding, type FrameProps } from './ScreenFrame';

interface Props extends FrameProps {
  children: ReactNode;
}

export default function PageFrame({ children, ...frame }: Props): ReactNode {
  const padding = useContentPadding();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, styles.content]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
