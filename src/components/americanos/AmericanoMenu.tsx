/** An Americano's public link and rarer actions, behind the button in its bar. */
import { americanosApi, type Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { isOver, ROTATING_FORMAT_NAMES } from '@core/tournament/americano';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import flagCheckered from '@iconify-icons/mdi/flag-checkered';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount, useTask } from '@/hooks';
import { useUnsent } from '@/hooks/americanos/useAmericano';
import { sendChange } from '@/services/americanos/outboxes';
import { call } from '@/services/api/client';
import { removeFromOutbox } from '@/stores/outbox';
import { IconAction, ItemRow, Panel, Sheet } from '../common';
import PublicLinkPanel from '../links/PublicLinkPanel';

interface Props {
  americano: Americano;
}

const deleteQuestion = () => ({
  title: t('Delete it, with its scores?'),
  confirmLabel: t('Delete'),
});

export default function AmericanoMenu({ americano }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { id, format, isStarter, mayDelete, publicUrl } = americano;
  const { start, changes } = useUnsent(id);
  const mayLink = useAccount().pool === 'adult' && isStarter && !start;
  const mayFinish = americano.mayChange && !isOver(americano);

  const remove = useTask(async () => {
    if (!start) await call(americanosApi.remove, { params: { id } });
    navigation.goBack();
    for (const unsent of [...changes, { id }]) removeFromOutbox(unsent.id);
  });

  function finish(): void {
    setOpen(false);
    sendChange(americano, { kind: 'finish', isCutShort: true });
  }

  function askToDelete(): void {
    setOpen(false);
    void remove.runIfSure(deleteQuestion());
  }

  if (!mayLink && !publicUrl && !mayFinish && !mayDelete) return null;
  return (
    <>
      <IconAction icon={dotsVertical} label={t('More')} onPress={() => setOpen(true)} />
      <Sheet title={ROTATING_FORMAT_NAMES[format]} isOpen={isOpen} onClose={() => setOpen(false)}>
        <PublicLinkPanel
          name={ROTATING_FORMAT_NAMES[format]}
          url={publicUrl}
          detail={t('Anyone who has it sees the table and the rounds, without surnames.')}
          turn={
            mayLink && ((isOn) => call(americanosApi.setLink, { params: { id }, body: { isOn } }))
          }
        />
        {(mayFinish || mayDelete) && (
          <Panel tight>
            {mayFinish && (
              <ItemRow
                icon={flagCheckered}
                title={t('Finish now')}
                detail={t('Whoever leads the table wins.')}
                end={null}
                onPress={finish}
              />
            )}
            {mayDelete && (
              <ItemRow icon={deleteOutline} title={t('Delete')} end={null} onPress={askToDelete} />
            )}
          </Panel>
        )}
      </Sheet>
    </>
  );
}
