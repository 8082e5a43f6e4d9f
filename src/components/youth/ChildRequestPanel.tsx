/** What a child asked their guardian to do, with the way to the court or event. */
import { guardianApi, type ChildRequest } from '@core/api/guardians';
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker-radius';
import tournament from '@iconify-icons/mdi/tournament';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { Action, ItemRow, Panel, Row } from '../common';

const subjectsFor = (name: string) => ({
  court: {
    icon: mapMarker,
    folder: 'courts',
    wish: t('{name} would like to play at this court.', { name }),
    label: t('action::Open court'),
  },
  tournament: {
    icon: tournament,
    folder: 'tournaments',
    wish: t('{name} would like to enter this event.', { name }),
    label: t('action::Open event'),
  },
});

interface Props {
  request: ChildRequest;
}

export default function ChildRequestPanel({ request }: Props): ReactNode {
  const { id, subject, subjectId, subjectName, childName } = request;
  const { icon, folder, wish, label } = subjectsFor(childName)[subject];
  const close = useAction(guardianApi.closeRequest);
  return (
    <Panel role="group" aria-label={subjectName}>
      <ItemRow icon={icon} title={subjectName} detail={wish} />
      <Row>
        <Action
          grow
          kind="outline"
          label={t('Done')}
          isBusy={close.isBusy}
          onPress={() => close.run({ params: { id } })}
        />
        <Action
          grow
          kind="tonal"
          label={label}
          onPress={() => openPath(`/${folder}/${subjectId}`)}
        />
      </Row>
    </Panel>
  );
}
