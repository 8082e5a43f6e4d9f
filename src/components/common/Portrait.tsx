/** Someone's photo, or their initials on a tint that their name always picks. */
import type { Person } from '@core/api/fields';
import { profileApi } from '@core/api/profile';
import { initials } from '@core/text';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { imageSource } from '@/services/api/client';
import { font, radius, useColors } from '@/theme';
import PlainImage from './PlainImage';

interface Props {
  person: Pick<Person, 'name' | 'photoId'>;
  size?: number;
}

export default function Portrait({ person: { name, photoId }, size = 48 }: Props): ReactNode {
  const { portraitTints, onSurface } = useColors();
  const tint =
    portraitTints[sumBy([...name], (letter) => letter.charCodeAt(0)) % portraitTints.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        allowFontScaling={false}
        style={{ color: onSurface, fontFamily: font.bold, fontSize: size * 0.35 }}
      >
        {initials(name)}
      </Text>
      {photoId && (
        <PlainImage
          accessibilityLabel=""
          source={imageSource(profileApi.portrait, {
            params: { id: photoId },
            query: { size: size > 64 ? 'medium' : 'small' },
          })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
