/** A phone's camera. It is VisionCamera here because expo-camera hands over no frames. */
import { noop } from 'es-toolkit/function';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  HybridFrameConverter,
  useFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { useFrameTurn } from '@/hooks/mirror/useFrameTurn';
import { useIsInView } from '@/hooks/useIsInView';
import { imagePicture } from '@/services/mirror/imagePicture';
import type { LiveCameraProps } from './liveCameraProps';

const RESOLUTION = { width: 720, height: 1280 };
const UPRIGHT_RATIO = RESOLUTION.width / RESOLUTION.height;
const CONSTRAINTS = [{ fps: 30 }];

export default function LiveCamera({
  onPicture,
  onFailed,
  maxHeight,
  children,
}: LiveCameraProps): ReactNode {
  const isInView = useIsInView();
  const [isBusy] = useState(() => createSynchronizable(false));
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const turn = useFrameTurn(isLandscape);

  const take = useCallback(
    async (image: Image, t: number) => {
      await onPicture(imagePicture(image, t)).catch(onFailed);
      image.dispose();
      isBusy.setBlocking(false);
    },
    [onPicture, onFailed, isBusy],
  );

  const fail = useCallback((message: string) => onFailed(new Error(message)), [onFailed]);

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isBusy.getBlocking()) return;
        // A frame's own timestamp has another unit and origin on each system.
        const t = Date.now();
        isBusy.setBlocking(true);
        scheduleOnRN(take, HybridFrameConverter.convertFrameToImage(frame), t);
      } catch (error) {
        // VisionCamera would only log it. The camera stays busy, so it is reported once.
        scheduleOnRN(fail, String(error));
      } finally {
        frame.dispose();
      }
    },
    [take, fail, isBusy],
  );

  const frames = useFrameOutput({
    targetResolution: RESOLUTION,
    pixelFormat: 'rgb',
    // On iOS a crop ignores an image's orientation flag.
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: noop,
  });

  const aspectRatio = isLandscape ? 1 / UPRIGHT_RATIO : UPRIGHT_RATIO;
  const maxWidth = maxHeight * aspectRatio;
  const turned = {
    ...(Math.abs(turn) === 90 ? { width: maxHeight, height: maxWidth } : styles.whole),
    transform: [{ rotate: `${turn}deg` }],
  };
  return (
    <View style={[styles.frame, { maxWidth, aspectRatio }]}>
      <Camera
        isActive={isInView}
        device="back"
        outputs={[frames]}
        constraints={CONSTRAINTS}
        onError={onFailed}
        style={StyleSheet.absoluteFill}
      />
      <View style={turned}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  whole: { width: '100%', height: '100%' },
});
