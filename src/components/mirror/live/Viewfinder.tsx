/** The camera with what the mirror sees drawn over it. A tap says whom to follow. */
import { t } from '@core/language';
import type { Point, Size } from '@core/mirror/geometry';
import type { Picture } from '@core/mirror/picture';
import type { Pipeline, Detection } from '@core/mirror/pipeline';
import { BASELINE_SPOT } from '@core/mirror/pose/playerTracker';
import accountCheck from '@iconify-icons/mdi/account-check';
import accountSearch from '@iconify-icons/mdi/account-search-outline';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Tag, Tappable, AppText } from '@/components/common';
import { changeSession } from '@/services/mirror/runningSession';
import { useStayAwake } from '@/hooks/useStayAwake';
import CameraCard, { useCameraHeight } from '../CameraCard';
import LiveCamera from './LiveCamera';
import DetectionOverlay from './DetectionOverlay';

interface Props {
  pipeline: Pipeline;
  spot: Point | null;
  onFailed: (error: unknown) => void;
  /** More tags, for the row under the picture. */
  children: ReactNode;
}

export default function Viewfinder({
  pipeline,
  spot: tapped,
  onFailed,
  children,
}: Props): ReactNode {
  const maxHeight = useCameraHeight();
  const [detection, setDetection] = useState<Detection>();
  const spot = tapped ?? BASELINE_SPOT;
  const size = useRef<Size>({ width: 1, height: 1 });
  // Only the start of a press says where it is, and a key press never does.
  const touched = useRef(spot);

  useStayAwake();
  useEffect(() => pipeline.aimAt(spot), [pipeline, spot]);
  useEffect(() => pipeline.flush, [pipeline]);
  const see = useCallback(
    (picture: Picture) => pipeline.see(picture).then(setDetection),
    [pipeline],
  );

  return (
    <>
      <CameraCard>
        <LiveCamera onPicture={see} onFailed={onFailed} maxHeight={maxHeight}>
          <Tappable
            aria-label={t('Follow the player here')}
            onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
            onPressIn={({ nativeEvent: { locationX, locationY } }) => {
              if (locationX === undefined) return;
              touched.current = {
                x: locationX / size.current.width,
                y: locationY / size.current.height,
              };
            }}
            onPress={() => changeSession(() => ({ spot: { ...touched.current } }))}
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.drawing}>
              {detection && <DetectionOverlay detection={detection} spot={spot} />}
            </View>
          </Tappable>
        </LiveCamera>
      </CameraCard>
      <Row wrap>
        {detection?.joints ? (
          <Tag tone="mint" icon={accountCheck} label={t('Following you')} />
        ) : (
          <Tag tone="caution" icon={accountSearch} label={t('Looking for you')} />
        )}
        {children}
      </Row>
      {!tapped && (
        <AppText tone="muted">
          {t('Tap yourself in the picture, or the spot where you’ll stand.')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
});
