/** My link to something: its QR code, what it shows, and the way to replace it. */
import { invitesApi } from '@core/api/invites';
import { linksApi, type LinkChoices, type OwnLink } from '@core/api/links';
import { t, translatedTable } from '@core/language';
import { isClaim, type LinkKind } from '@core/links';
import contentCopy from '@iconify-icons/mdi/content-copy';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import {
  Action,
  AppText,
  Callout,
  DetailFrame,
  IconAction,
  Panel,
  Row,
  SwitchRow,
} from '@/components/common';
import QrCode from '@/components/common/QrCode';
import LinkBanner from '@/components/links/LinkBanner';
import { useAction, useServerData, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { shareText } from '@/services/device/share';
import { toast } from '@/stores/prompts';

const EFFECTS = translatedTable<Record<LinkKind, string>>(() => {
  const claim = t('It works once, for whoever uses it first. Send it to this guest alone.');
  return {
    profile: t('Any adult who has this link can connect with you.'),
    match: t('Any adult who has this link can take a free place, whatever their level.'),
    event: t('Any adult who has this link can ask for a place.'),
    result: claim,
    draw: claim,
  };
});

function ShareActions({ url }: Pick<OwnLink, 'url'>): ReactNode {
  const share = useTask(shareText);
  const copy = useTask((text: string) => setStringAsync(text), {
    onDone: () => toast(t('Copied. Paste it where you want to share it.')),
  });
  return (
    <Row>
      <Action grow icon={shareVariant} label={t('Share link')} onPress={() => share.run(url)} />
      <IconAction icon={contentCopy} label={t('Copy link')} onPress={() => copy.run(url)} />
    </Row>
  );
}

function LinkSettings({ link }: { link: OwnLink }): ReactNode {
  const params = { code: link.code };
  const choose = useAction(linksApi.choose);
  const replace = useAction(linksApi.replace, { onDone: () => toast(t('Link replaced.')) });
  const set = (body: Partial<LinkChoices>): void => choose.run({ params, body });
  const question = {
    title: t('Replace this link?'),
    message: t('The old link and its QR code stop working. Whoever has used it stays in.'),
    confirmLabel: t('Replace'),
  };
  return (
    <>
      <Panel>
        <SwitchRow
          label={isClaim(link.preview.kind) ? t('Show our names') : t('Show my name')}
          value={link.showsName}
          onChange={(showsName) => set({ showsName })}
        />
        {link.preview.kind !== 'result' && (
          <SwitchRow
            label={t('Show where')}
            value={link.showsPlace}
            onChange={(showsPlace) => set({ showsPlace })}
          />
        )}
      </Panel>
      <Action
        kind="danger"
        label={t('Replace link')}
        isBusy={replace.isBusy}
        onPress={() => replace.runIfSure(question, { params })}
      />
    </>
  );
}

export default function ShareLinkScreen({ route }: ScreenProps<'ShareLink'>): ReactNode {
  const { kind, id, position = 0 } = route.params;
  const input = { params: { kind, id }, query: { position: Number(position) } };
  const match = useServerData(
    invitesApi.get,
    { params: { id } },
    { enabled: kind === 'match' },
  ).data;
  return (
    <DetailFrame
      title={kind === 'profile' ? t('Invite a friend') : t('Share')}
      source={useServerData(linksApi.own, input)}
      footer={({ url }) => <ShareActions url={url} />}
    >
      {(link) => (
        <>
          <LinkBanner preview={link.preview} />
          <Callout tone="caution" text={link.preview.closedReason} />
          <QrCode text={link.url} label={t('QR code of this link')} />
          <AppText selectable centred variant="bodySmall">
            {link.url}
          </AppText>
          <AppText centred tone="muted">
            {match?.opening?.weekly
              ? t(
                  'Any adult who has this link can become a regular, without your approval. It works every week.',
                )
              : EFFECTS[kind]}
          </AppText>
          <LinkSettings link={link} />
        </>
      )}
    </DetailFrame>
  );
}
