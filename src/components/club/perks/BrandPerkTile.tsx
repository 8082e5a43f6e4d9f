/** A brand's offer, with its code to copy and its shop to open. */
import type { Perk } from '@core/api/club/perks';
import { t } from '@core/language';
import copy from '@iconify-icons/mdi/content-copy';
import open from '@iconify-icons/mdi/open-in-new';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useTask } from '@/hooks';
import { dotted, formatDay } from '@/services/format';
import { toast } from '@/stores/prompts';
import { radius, space, useColors } from '@/theme';
import { Action, Column, Panel, Portrait, Row, AppText } from '../../common';

interface Props {
  perk: Perk;
}

export default function BrandPerkTile({
  perk: { brand, offer, details, code, website, lastDay },
}: Props): ReactNode {
  const borderColor = useColors().outline;
  const copyCode = useTask(() => setStringAsync(code), { onDone: () => toast(t('Code copied.')) });
  return (
    <Panel>
      <Row gap="md">
        <Portrait person={{ name: brand, photoId: null }} />
        <Column grow>
          <AppText variant="titleMedium">{offer}</AppText>
          <AppText tone="muted">
            {dotted(brand, lastDay && t('Until {day}', { day: formatDay(lastDay) }))}
          </AppText>
        </Column>
      </Row>
      {details ? <AppText>{details}</AppText> : null}
      {code ? (
        <AppText variant="titleMedium" centred selectable style={[styles.code, { borderColor }]}>
          {code}
        </AppText>
      ) : null}
      {code || website ? (
        <Row wrap>
          {code ? (
            <Action
              grow
              kind="tonal"
              icon={copy}
              label={t('Copy the code')}
              onPress={copyCode.run}
            />
          ) : null}
          {website ? (
            <Action
              grow
              kind="outline"
              icon={open}
              label={t('Open website')}
              onPress={() => Linking.openURL(website)}
            />
          ) : null}
        </Row>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.sm, borderWidth: 1, borderStyle: 'dashed', borderRadius: radius.chip },
});
