/** Makes another player the host of my open match. */
import { gamesApi } from '@core/api/games';
import { canBeHost } from '@core/invites';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountSwitch from '@iconify-icons/mdi/account-switch-outline';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import type { OpenMatch } from '@/services/invites/openMatch';
import { toast } from '@/stores/prompts';
import { ItemRow, Panel, Sheet } from '../../common';

interface Props {
  game: OpenMatch;
  onDone: () => void;
}

export default function HandOverRow({ game, onDone }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const handOver = useAction(gamesApi.handOver, {
    onDone() {
      setPicking(false);
      toast(t('The game has a new host.'));
      onDone();
    },
  });

  function confirm(playerId: string, name: string): void {
    const question = {
      title: t('Hand the game over to {name}?', { name: firstName(name) }),
      message: t('You stay as a player. Only they can hand it back.'),
      confirmLabel: t('Hand over'),
    };
    void handOver.runIfSure(question, { params: { id: game.id }, body: { playerId } });
  }

  const candidates = game.others.filter(canBeHost);
  if (candidates.length === 0) return null;
  return (
    <>
      <ItemRow
        icon={accountSwitch}
        title={t('Hand the game over')}
        detail={t('Another player becomes its host.')}
        onPress={() => setPicking(true)}
      />
      <Sheet title={t('Hand the game over')} isOpen={isPicking} onClose={() => setPicking(false)}>
        <Panel tight>
          {candidates.map(
            ({ id, ...person }) =>
              id && (
                <ItemRow
                  key={id}
                  person={person}
                  title={person.name}
                  onPress={() => confirm(id, person.name)}
                />
              ),
          )}
        </Panel>
      </Sheet>
    </>
  );
}
