/** One photo in the editor: its upload, and the buttons that move or remove it. */
import { t } from '@core/language';
import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import refresh from '@iconify-icons/mdi/refresh';
import trashCan from '@iconify-icons/mdi/trash-can-outline';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Column, FieldMessage, IconAction, Meter, Row, AppText } from '../../common';
import CourtPhoto from '../CourtPhoto';
import type { PhotoDrafts } from '@/hooks/courts/usePhotoDrafts';

interface Props {
  photos: PhotoDrafts;
  index: number;
}

export default function PhotoDraftRow({
  photos: { drafts, move, remove },
  index,
}: Props): ReactNode {
  const { key, photoId, previewUri, sentShare = 0, failure } = drafts[index];
  const number = index + 1;
  return (
    <Column>
      <Row style={styles.row}>
        {previewUri ? (
          <Image accessibilityLabel="" source={previewUri} style={styles.thumb} />
        ) : (
          <CourtPhoto photoId={photoId ?? null} size="small" style={styles.thumb} />
        )}
        <Column grow gap="xs" style={styles.status}>
          <AppText variant="labelLarge">
            {index === 0 ? t('photo::Cover') : t('Photo {number}', { number })}
          </AppText>
          {!photoId && !failure && (
            <Meter label={t('Uploading photo {number}', { number })} share={sentShare} />
          )}
        </Column>
        {failure ? (
          failure.retry && (
            <IconAction
              icon={refresh}
              label={t('Retry photo {number}', { number })}
              onPress={failure.retry}
            />
          )
        ) : (
          <>
            <IconAction
              icon={arrowUp}
              label={t('Move photo {number} up', { number })}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconAction
              icon={arrowDown}
              label={t('Move photo {number} down', { number })}
              disabled={index === drafts.length - 1}
              onPress={() => move(index, index + 1)}
            />
          </>
        )}
        <IconAction
          icon={trashCan}
          label={t('Remove photo {number}', { number })}
          onPress={() => remove(key)}
        />
      </Row>
      <FieldMessage error={failure?.reason} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -space.sm },
  thumb: { width: 64, height: 48, borderRadius: radius.chip },
  status: { marginLeft: space.md },
});
