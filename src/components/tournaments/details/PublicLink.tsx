/** The event's public page: its switch for the organiser, and ways to open and share it. */
import { tournamentsApi } from '@core/api/tournaments';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import openInNew from '@iconify-icons/mdi/open-in-new';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useAction, useTask } from '@/hooks';
import { shareText } from '@/services/device/share';
import { Action, Panel, Row, SwitchRow } from '../../common';

interface Props {
  event: Tournament;
}

const turnOffQuestion = () => ({
  title: t('Turn the link off?'),
  message: t('It stops working for good. Turning it on again makes a new one.'),
  confirmLabel: t('Turn off'),
});

export default function PublicLink({
  event: { id, name, publicUrl, isOrganiser, ageBand },
}: Props): ReactNode {
  const setLink = useAction(tournamentsApi.setLink);
  const open = useTask((url: string) => openBrowserAsync(url));
  const share = useTask(shareText);
  if (!isOrganiser && !publicUrl) return null;

  function turn(isOn: boolean): void {
    const input = { params: { id }, body: { isOn } };
    if (isOn) setLink.run(input);
    else void setLink.runIfSure(turnOffQuestion(), input);
  }

  return (
    <Panel title={isOrganiser ? undefined : t('Public link')}>
      {isOrganiser && (
        <SwitchRow
          label={t('Public link')}
          detail={
            ageBand === 'adult'
              ? t('Anyone who has it sees the draw and results, with names.')
              : t('Anyone who has it sees the draw and results, with initials only.')
          }
          value={publicUrl !== null}
          onChange={turn}
        />
      )}
      {publicUrl && (
        <Row>
          <Action
            grow
            kind="tonal"
            icon={openInNew}
            label={t('Open page')}
            onPress={() => open.run(publicUrl)}
          />
          <Action
            grow
            kind="tonal"
            icon={shareVariant}
            label={t('Share')}
            onPress={() => share.run(`${name}: ${publicUrl}`)}
          />
        </Row>
      )}
    </Panel>
  );
}
