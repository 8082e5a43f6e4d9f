/** What the camera sees, in the shape that a session will use. */
import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CameraStage, { useStageHeight } from '../CameraStage';

export default function FramingPreview(): ReactNode {
  const { width, height } = useWindowDimensions();
  const aspectRatio = width > height ? 16 / 9 : 9 / 16;
  const maxWidth = useStageHeight() * aspectRatio;
  return (
    <CameraStage>
      <View aria-hidden style={{ width: '100%', maxWidth, aspectRatio }}>
        <CameraView facing="back" style={StyleSheet.absoluteFill} />
      </View>
    </CameraStage>
  );
}
