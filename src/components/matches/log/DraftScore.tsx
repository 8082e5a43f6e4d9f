/** The log's scoreboard: each name opens the player picker, and each cell takes the keypad. */
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { t } from '@core/language';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerData } from '@/hooks';
import { seatsOf, type DraftProps } from '@/services/matches/matchDraft';
import { sideNames } from '@/services/matches/words';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Tappable, AppText } from '../../common';
import PlayerPicker from '../../players/PlayerPicker';
import ScoreCells from '../ScoreCells';

interface Props extends DraftProps {
  error?: string;
}

/** The partner's seat, or an opponent's by its index. */
type SeatKey = 'partner' | number;

const roleOf = (seat: SeatKey | null): string => (seat === 'partner' ? 'partner' : 'opponent');

export default function DraftScore({ draft, change, error }: Props): ReactNode {
  const colors = useColors();
  const [picking, setPicking] = useState<SeatKey | null>(null);
  const usual = useServerData(matchesApi.usualPlayers, {}).data?.items ?? [];
  const { partners, opponents } = seatsOf(draft);

  function fillSeat(person: Person): void {
    if (picking === 'partner') return change({ partner: person });
    change({ opponents: opponents.map((seated, seat) => (seat === picking ? person : seated)) });
  }

  const seatButton = (person: Person | null, seat: SeatKey): ReactNode => (
    <Tappable
      key={seat}
      aria-label={person ? `${person.name}, change ${roleOf(seat)}` : `Add ${roleOf(seat)}`}
      onPress={() => setPicking(seat)}
      style={styles.seat}
    >
      {!person && <SvgIcon icon={accountPlus} size={20} color={colors.secondary} />}
      <AppText
        variant="titleMedium"
        numberOfLines={2}
        style={[styles.name, !person && [styles.empty, { color: colors.secondary }]]}
      >
        {person?.name ?? roleOf(seat)}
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
            ? opponents.map(seatButton)
            : [
                <AppText key="me" variant="titleMedium">
                  {t('You')}
                </AppText>,
                ...partners.map((partner) => seatButton(partner, 'partner')),
              ]
        }
      />
      <PlayerPicker
        title={`Choose your ${roleOf(picking)}`}
        isOpen={picking !== null}
        onClose={() => setPicking(null)}
        sport={draft.sport}
        onPick={fillSeat}
        suggestions={{ title: t('Recent players and contacts'), people: usual }}
        takenIds={[...partners, ...opponents].map((person) => person?.id)}
        allowsGuest
        allowsOtherSports
      />
    </>
  );
}

const styles = StyleSheet.create({
  seat: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1, minWidth: 0 },
  empty: { textTransform: 'capitalize', textDecorationLine: 'underline' },
});
