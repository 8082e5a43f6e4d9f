/** A court's photos in their order, and the button that picks more. */
import { Refusal } from '@core/api/errors';
import { MOST_COURT_PHOTOS } from '@core/courts';
import { t } from '@core/language';
import imagePlus from '@iconify-icons/mdi/image-plus-outline';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { pickPhotos } from '@/services/device/pickPhotos';
import { Action, FieldMessage, Panel } from '../../common';
import PhotoDraftRow from './PhotoDraftRow';
import type { PhotoDrafts } from '@/hooks/courts/usePhotoDrafts';

interface Props {
  photos: PhotoDrafts;
  error?: string;
}

export default function PhotosField({ photos, error }: Props): ReactNode {
  const count = photos.drafts.length;
  const pick = useTask(async () => {
    const room = MOST_COURT_PHOTOS - count;
    if (room === 0)
      throw new Refusal(
        'invalid',
        t('A court can have at most {most} photos. Remove one first.', { most: MOST_COURT_PHOTOS }),
      );
    const picked = await pickPhotos(room);
    picked.slice(0, room).forEach((photo) => photos.add(photo));
    // A browser's picker takes no limit.
    if (picked.length > room)
      throw new Refusal(
        'invalid',
        t('A court can have at most {most} photos. We left out {count}.', {
          most: MOST_COURT_PHOTOS,
          count: picked.length - room,
        }),
      );
  });
  return (
    <Panel title={t('Photos')}>
      {photos.drafts.map(({ key }, index) => (
        <PhotoDraftRow key={key} photos={photos} index={index} />
      ))}
      <Action
        kind="tonal"
        icon={imagePlus}
        label={t('Add photos')}
        isBusy={pick.isBusy}
        onPress={pick.run}
      />
      <FieldMessage
        error={error}
        hint={t('{count} of {most}. The first is the cover.', { count, most: MOST_COURT_PHOTOS })}
      />
    </Panel>
  );
}
