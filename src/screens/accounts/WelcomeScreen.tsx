/** What someone who isn't signed in sees first, at any address. */
import { t } from '@core/language';
import accountSearch from '@iconify-icons/mdi/account-search';
import podium from '@iconify-icons/mdi/podium';
import tournament from '@iconify-icons/mdi/tournament';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsShort } from '@/hooks';
import LanguageButton from '@/components/accounts/LanguageButton';
import { Action, Column, CourtBanner, SvgIcon, Row, AppText } from '@/components/common';
import PlainImage from '@/components/common/PlainImage';
import { space, useColors } from '@/theme';
import { mark } from '@/theme/mark';

const benefits = () => [
  { icon: accountSearch, text: t('Partners at your level, free when you are') },
  { icon: tournament, text: t('Courts and tournaments in your city') },
  { icon: podium, text: t('A ranking that moves with every match') },
];

export default function WelcomeScreen(): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isShort = useIsShort();
  const body = isShort ? 'bodyMedium' : 'bodyLarge';
  return (
    <CourtBanner style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={styles.fill}>
        <SafeAreaView style={[styles.content, isShort && styles.tight]}>
          <Column gap="sm" style={styles.hero}>
            <PlainImage source={mark} accessibilityLabel="" style={styles.mark} />
            <AppText variant="displayMedium" tone="onCourt" role="heading" aria-level={1}>
              Letcord
            </AppText>
            <AppText variant={body} tone="onCourtMuted" centred>
              {t('Tennis, padel and beach tennis, with people near you.')}
            </AppText>
          </Column>
          <Column gap="md">
            {benefits().map(({ icon, text }) => (
              <Row key={text} gap="md">
                <SvgIcon icon={icon} color={colors.ball} />
                <AppText variant={body} tone="onCourt" grow>
                  {text}
                </AppText>
              </Row>
            ))}
          </Column>
          <Column gap="md">
            <Action
              kind="ball"
              label={t('Create account')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Action
              kind="onCourt"
              label={t('Sign in')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </Column>
        </SafeAreaView>
        <SafeAreaView edges={['top', 'right']} style={styles.corner}>
          <LanguageButton />
        </SafeAreaView>
      </ScrollView>
    </CourtBanner>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, borderRadius: 0, padding: 0 },
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.xl, gap: space.xxl },
  tight: { gap: space.xl },
  corner: { position: 'absolute', top: space.xs, right: 0 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 220, height: 220, margin: -space.xl },
});
