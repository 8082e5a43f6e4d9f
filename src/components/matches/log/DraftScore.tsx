/** The log's score panel: each name opens the player picker, and each cell takes the keypad. */
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { t } from '@core/language';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerData } from '@/hooks';
import { playersOf, type DraftProps } from '@/services/matches/matchDraft';
import { sideNames } from '@/services/matches/words';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Tappable, AppText } from '../../common';
import PlayerPicker from '../../players/PlayerPicker';
import ScoreCells from '../ScoreCells';

interface Props extends DraftProps {
  error?: string;
}

/** The partner's slot, or an opponent's by its index. */
type SlotKey = 'partner' | number;

function labelsOf(
  slot: SlotKey | null,
  name = '',
): Record<'role' | 'add' | 'change' | 'choose', string> {
  return slot === 'partner'
    ? {
        role: t('Partner'),
        add: t('Add partner'),
        change: t('{name}, change partner', { name }),
        choose: t('Choose your partner'),
      }
    : {
        role: t('Opponent'),
        add: t('Add opponent'),
        change: t('{name}, change opponent', { name }),
        choose: t('Choose your opponent'),
      };
}

export default function DraftScore({ draft, change, error }: Props): ReactNode {
  const colors = useColors();
  const [picking, setPicking] = useState<SlotKey | null>(null);
  const usual = useServerData(matchesApi.usualPlayers, {}).data?.items ?? [];
  const { partners, opponents } = playersOf(draft);

  function fillSlot(person: Person): void {
    if (picking === 'partner') return change({ partner: person });
    change({ opponents: opponents.map((chosen, slot) => (slot === picking ? person : chosen)) });
  }

  const slotButton = (person: Person | null, slot: SlotKey): ReactNode => (
    <Tappable
      key={slot}
      aria-label={person ? labelsOf(slot, person.name).change : labelsOf(slot).add}
      onPress={() => setPicking(slot)}
      style={styles.slot}
    >
      {!person && <SvgIcon icon={accountPlus} size={20} color={colors.secondary} />}
      <AppText
        variant={person ? 'titleMedium' : 'titleSmall'}
        numberOfLines={2}
        style={[styles.name, !person && [styles.empty, { color: colors.secondary }]]}
      >
        {person?.name ?? labelsOf(slot).role}
      </AppText>
    </Tappable>
  );

  return (
    <>
      <ScoreCells
        isLog
        names={sideNames(draft)}
        draft={draft.score}
        onChange={(score) => change({ score })}
        error={error}
        renderPlayers={(side) =>
          side === 'b'
            ? opponents.map(slotButton)
            : [
                <AppText key="me" variant="titleMedium">
                  {t('You')}
                </AppText>,
                ...partners.map((partner) => slotButton(partner, 'partner')),
              ]
        }
      />
      <PlayerPicker
        title={labelsOf(picking).choose}
        isOpen={picking !== null}
        onClose={() => setPicking(null)}
        sport={draft.sport}
        onPick={fillSlot}
        suggestions={{ title: t('Recent players and contacts'), people: usual }}
        takenIds={[...partners, ...opponents].map((person) => person?.id)}
        allowsGuest
        allowsOtherSports
      />
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1, minWidth: 0 },
  empty: { textDecorationLine: 'underline' },
});
