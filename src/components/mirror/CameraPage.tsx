/** A screen round a camera. On its side, the picture is on the left and the controls are in the bar. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, PageFrame, Row } from '@/components/common';
import { useIsSideways } from '@/hooks/useIsSideways';
import { space } from '@/theme';

interface Props {
  title: string;
  picture: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

export default function CameraPage({ title, picture, controls, children }: Props): ReactNode {
  const isSideways = useIsSideways();
  // Only styles change, so that turning the phone doesn't restart the camera.
  return (
    <PageFrame
      title={title}
      actions={isSideways && <Row style={styles.controls}>{controls}</Row>}
      footer={!isSideways && <Row>{controls}</Row>}
    >
      <Column gap="md" style={isSideways && styles.sideBySide}>
        <Column gap="md" style={isSideways && styles.picture}>
          {picture}
        </Column>
        <Column gap="md" style={isSideways && styles.rest}>
          {children}
        </Column>
      </Column>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  controls: { minWidth: 330, marginRight: space.sm },
  sideBySide: { flexDirection: 'row' },
  picture: { flex: 4, minWidth: 0 },
  rest: { flex: 3, minWidth: 280 },
});
