/** A screen of content that scrolls: a form, a menu, a text. */
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { PageEndContext, watchPageEnd } from './pageEnd';
import ScreenFrame, { useContentPadding, type FrameProps } from './ScreenFrame';

interface Props extends FrameProps {
  children: ReactNode;
}

export default function PageFrame({ children, ...frame }: Props): ReactNode {
  const padding = useContentPadding();
  const [pageEnd] = useState(watchPageEnd);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        {...pageEnd.scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, styles.content]}
      >
        <PageEndContext value={pageEnd}>{children}</PageEndContext>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
