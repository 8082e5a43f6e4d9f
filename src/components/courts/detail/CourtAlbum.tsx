/** The photos on top of a court's page. One that is tapped fills the screen. */
import type { CourtDetail } from '@core/api/courtShapes';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme';
import { FullScreenModal } from '../../common';
import CourtPhoto from '../CourtPhoto';
import PhotoPager from './PhotoPager';

interface Props {
  court: CourtDetail;
}

export default function CourtAlbum({ court: { name, photoIds } }: Props): ReactNode {
  const [opened, setOpened] = useState<number>();
  if (photoIds.length === 0) return <CourtPhoto photoId={null} size="large" style={styles.none} />;
  return (
    <>
      <PhotoPager photoIds={photoIds} onOpen={setOpened} style={styles.strip} />
      {opened !== undefined && (
        <FullScreenModal title={name} onClose={() => setOpened(undefined)}>
          <PhotoPager photoIds={photoIds} first={opened} style={styles.whole} />
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  none: { aspectRatio: 2.6, borderRadius: radius.card },
  strip: { aspectRatio: 1.5 },
  whole: { flex: 1 },
});
