/** What Letcord is, its version, and the credit that its data asks for. */
import { t } from '@core/language';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CourtBanner, PageFrame, Panel, AppText } from '@/components/common';
import LegalRows from '@/components/legal/LegalRows';
import { buildConfig } from '@/services/device/buildConfig';
import { space } from '@/theme';
import mark from '../../../assets/mark.png';

export default function AboutScreen(): ReactNode {
  return (
    <PageFrame title={t('About')}>
      <CourtBanner style={styles.banner}>
        <Image source={mark} accessibilityLabel="" style={styles.mark} />
        <AppText variant="headlineMedium" tone="onCourt">
          Letcord
        </AppText>
        <AppText tone="onCourtMuted">
          {t('Version {version}', { version: buildConfig.version ?? '' })}
        </AppText>
      </CourtBanner>
      <Panel>
        <AppText variant="bodyLarge">
          {t(
            'Letcord helps amateur tennis, padel and beach tennis players find a partner, a court and a tournament, and watch their ranking move.',
          )}
        </AppText>
        <AppText tone="muted">
          {t('A let cord is the ball that clips the net and drops over.')}
        </AppText>
      </Panel>
      <Panel tight>
        <LegalRows />
      </Panel>
      <Panel title={t('Made with')}>
        <AppText tone="muted">
          {t(
            'Cities from GeoNames (CC BY 4.0). The Manrope typeface (SIL Open Font License). Material Design Icons and MediaPipe’s pose model (Apache 2.0). Strokes learned from Tennis-MoCap, by Pulgarin-Giraldo and others (CC BY-SA 3.0), and the CMU Graphics Lab Motion Capture Database.',
          )}
        </AppText>
      </Panel>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: 0 },
  mark: { width: 140, height: 140, marginVertical: -space.lg },
});
