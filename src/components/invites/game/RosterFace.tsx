/** The cells of a roster, four to a line: a person, or a free place that the host can fill. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterEntry } from '@/services/invites/roster';
import { radius, space, useColors } from '@/theme';
import { AppText, Portrait, SvgIcon, Tappable, type Icon } from '../../common';

const FACE_SIZE = 48;

interface FaceProps {
  entry: RosterEntry;
  isMe: boolean;
  onPress: () => void;
}

function captionOf(entry: RosterEntry): string | null {
  if ('isGuest' in entry) return t('Guest');
  if (entry.queueNo) return t('No. {queueNo}', { queueNo: entry.queueNo });
  if (entry.isHost) return t('Host');
  return entry.answer === 'waiting' ? t('No answer yet') : null;
}

export function RosterFace({ entry, isMe, onPress }: FaceProps): ReactNode {
  const caption = captionOf(entry);
  const opens = entry.id !== null && !isMe;
  const Frame = opens ? Tappable : View;
  return (
    <Frame {...(opens && { onPress })} style={styles.cell}>
      <Portrait person={entry} size={FACE_SIZE} />
      <AppText variant="labelMedium" centred numberOfLines={2} style={styles.name}>
        {isMe ? t('You') : entry.name}
      </AppText>
      {caption && (
        <AppText variant="bodySmall" tone="muted" centred>
          {caption}
        </AppText>
      )}
    </Frame>
  );
}

interface FreePlaceProps {
  icon: Icon;
  label: string;
  onPress: () => void;
}

export function FreePlace({ icon, label, onPress }: FreePlaceProps): ReactNode {
  const { primary } = useColors();
  return (
    <Tappable onPress={onPress} style={styles.cell}>
      <View style={[styles.ring, { borderColor: primary }]}>
        <SvgIcon icon={icon} color={primary} />
      </View>
      <AppText variant="labelMedium" tone="accent" centred style={styles.name}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', alignItems: 'center', paddingHorizontal: space.xs },
  name: { marginTop: space.xs, maxWidth: '100%' },
  ring: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.round,
  },
});
