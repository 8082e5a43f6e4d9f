/** A photo of a court, over a drawn one that shows while it loads or when there is none. */
import { courtsApi } from '@core/api/courts';
import type { PhotoSize } from '@core/api/photos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { imageSource } from '@/services/api/client';
import { useColors } from '@/theme';

interface Props {
  photoId: string | null;
  size: PhotoSize;
  /** Without one the photo is decoration. */
  label?: string;
  /** Fits inside its frame, on nothing, instead of filling it. */
  isWhole?: boolean;
  style: StyleProp<ViewStyle>;
}

const COURT_LINES =
  'M21 27h78v36h-78zM21 31.5h78M21 58.5h78M39 31.5v27M81 31.5v27M39 45h42M60 24v42';

export default function CourtPhoto({
  photoId,
  size,
  label = '',
  isWhole,
  style,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, !isWhole && { backgroundColor: colors.court }, style]}>
      {!isWhole && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 10 120 70"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={COURT_LINES}
            fill={colors.courtLight}
            stroke={colors.onCourtMuted}
            strokeWidth={0.6}
          />
        </Svg>
      )}
      {photoId && (
        <Image
          accessibilityLabel={label}
          contentFit={isWhole ? 'contain' : 'cover'}
          recyclingKey={photoId}
          source={imageSource(courtsApi.photo, { params: { id: photoId }, query: { size } })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
