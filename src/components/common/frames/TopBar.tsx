/** The Back button, title and actions of a screen that isn't a tab. */
import { t } from '@core/language';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import IconAction from '../IconAction';
import Row from '../Row';
import AppText from '../AppText';

interface Props {
  title: string;
  /** Before the title. */
  picture?: ReactNode;
  actions?: ReactNode;
}

export default function TopBar({ title, picture, actions }: Props): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const canGoBack = navigation.canGoBack();
  return (
    <Row gap="xs" style={[styles.bar, { marginTop: top }, !canGoBack && styles.indented]}>
      {canGoBack && <IconAction icon={arrowLeft} label={t('Back')} onPress={navigation.goBack} />}
      {picture}
      <AppText variant="titleLarge" role="heading" aria-level={1} numberOfLines={2} grow>
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingHorizontal: space.xs + 2 },
  indented: { paddingLeft: space.lg },
});
