/** A public page: its switch for whoever may turn it on, and ways to open and share it. */
import { t } from '@core/language';
import openInNew from '@iconify-icons/mdi/open-in-new';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { shareText } from '@/services/device/share';
import { Action, Panel, Row, SwitchRow } from '../common';

interface Props {
  name: string;
  url: string | null;
  /** What the page gives away. */
  detail: string;
  /** False for a reader who may only share it. */
  turn: ((isOn: boolean) => Promise<unknown>) | false;
}

const turnOffQuestion = () => ({
  title: t('Turn the link off?'),
  message: t('It stops working for good. Turning it on again makes a new one.'),
  confirmLabel: t('Turn off'),
});

export default function PublicLinkPanel({ name, url, detail, turn }: Props): ReactNode {
  const setLink = useTask(async (isOn: boolean) => turn && turn(isOn));
  const open = useTask((address: string) => openBrowserAsync(address));
  const share = useTask(shareText);
  if (!turn && !url) return null;
  return (
    <Panel title={turn ? undefined : t('Public link')}>
      {turn && (
        <SwitchRow
          label={t('Public link')}
          detail={detail}
          value={url !== null}
          onChange={(isOn) =>
            isOn ? setLink.run(isOn) : setLink.runIfSure(turnOffQuestion(), isOn)
          }
        />
      )}
      {url && (
        <Row>
          <Action
            grow
            kind="tonal"
            icon={openInNew}
            label={t('Open page')}
            onPress={() => open.run(url)}
          />
          <Action
            grow
            kind="tonal"
            icon={shareVariant}
            label={t('Share')}
            onPress={() => share.run(`${name}: ${url}`)}
          />
        </Row>
      )}
    </Panel>
  );
}
