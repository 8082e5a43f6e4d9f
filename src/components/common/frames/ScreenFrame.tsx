/** What every screen shares: its bar, the offline banner, and a footer that stays above the keyboard. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '@/theme';
import OfflineBanner from './OfflineBanner';
import ScreenFooter from './ScreenFooter';
import TopBar from './TopBar';

export interface FrameProps {
  /** Tabs have none: their header is drawn for them. */
  title?: string;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** How far the net reaches into a tab's screen, with a margin. */
export const FOOTER_REACH = 116;

/** The padding of scrolling content, clear of the home bar and, on a tab, of the net. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: space.lg,
    paddingTop: isTab ? space.md : space.xs,
    paddingBottom: bottom + (isTab ? FOOTER_REACH : space.xl),
  };
}

export default function ScreenFrame({
  title,
  picture,
  actions,
  footer,
  children,
}: FrameProps & { picture?: ReactNode; children: ReactNode }): ReactNode {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      {title !== undefined && <TopBar title={title} picture={picture} actions={actions} />}
      <OfflineBanner />
      {children}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
