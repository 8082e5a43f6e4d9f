import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { runBrowserCamera } from '@/services/mirror/browserCamera';
import type { LiveCameraProps } from './liveCameraProps';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export default function LiveCamera({
  onPicture,
  onFailed,
  maxHeight,
  children,
}: LiveCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [aspectRatio, setAspectRatio] = useState(16 / 9);

  useEffect(() => {
    const closing = new AbortController();
    runBrowserCamera(video.current!, onPicture, closing.signal).catch(onFailed);
    return () => closing.abort();
  }, [onPicture, onFailed]);

  return (
    <View style={{ width: '100%', maxWidth: maxHeight * aspectRatio, aspectRatio }}>
      <video
        ref={video}
        aria-hidden
        muted
        playsInline
        onResize={({ currentTarget }) =>
          setAspectRatio(currentTarget.videoWidth / currentTarget.videoHeight)
        }
        style={FILL}
      />
      {children}
    </View>
  );
}
