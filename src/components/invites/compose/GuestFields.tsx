/** Who is invited: one opponent, or up to three players for doubles. */
import { person } from '@core/api/fields';
import type { InviteForm, MatchCity } from '@core/api/invites';
import { t, translatedTable } from '@core/language';
import type { Discipline, Sport } from '@core/profile';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import close from '@iconify-icons/mdi/close';
import { compact } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Column, FieldMessage, IconAction, ItemRow, Panel } from '../../common';
import GuestPicker from '../GuestPicker';

const place = z.enum(['opponent', 'secondOpponent', 'partner']);
type Place = z.infer<typeof place>;

export const guests = z.partialRecord(place, person.optional());
type Guests = z.infer<typeof guests>;

const PLACES: Record<Discipline, Place[]> = { singles: ['opponent'], doubles: place.options };
const LABELS: Record<Place, { role: string; prompt: string }> = translatedTable(() => ({
  opponent: { role: t('Opponent'), prompt: t('Choose an opponent') },
  secondOpponent: { role: t('Opponent'), prompt: t('Add a second opponent') },
  partner: { role: t('Your partner'), prompt: t('Add your partner') },
}));

/** Places that only doubles has are kept in the form, and left out of a singles invite. */
export function guestIdsOf(
  { opponent, secondOpponent, partner }: Guests,
  discipline: Discipline,
): Pick<InviteForm, 'opponentIds' | 'partnerId'> {
  return discipline === 'singles'
    ? { opponentIds: compact([opponent?.id]) }
    : { opponentIds: compact([opponent?.id, secondOpponent?.id]), partnerId: partner?.id };
}

interface Props {
  value: Guests;
  onChange: (value: Guests) => void;
  sport: Sport;
  city: MatchCity;
  discipline: Discipline;
  /** The first opponent can't be removed. */
  isOpponentFixed?: boolean;
  error?: string;
}

export default function GuestFields({
  value,
  onChange,
  sport,
  city,
  discipline,
  isOpponentFixed,
  error,
}: Props): ReactNode {
  const [picking, setPicking] = useState<Place | null>(null);

  function placeRow(at: Place): ReactNode {
    const guest = value[at];
    if (!guest)
      return (
        <ItemRow
          key={at}
          icon={accountPlus}
          title={LABELS[at].prompt}
          onPress={() => setPicking(at)}
        />
      );
    const removal = !(isOpponentFixed && at === 'opponent') && (
      <IconAction
        icon={close}
        label={t('Remove {name}', { name: guest.name })}
        onPress={() => onChange({ ...value, [at]: undefined })}
      />
    );
    return (
      <ItemRow key={at} person={guest} title={guest.name} detail={LABELS[at].role} end={removal} />
    );
  }

  return (
    <Column>
      <Panel>{PLACES[discipline].map(placeRow)}</Panel>
      <FieldMessage
        error={error}
        hint={
          discipline === 'doubles' ? t('You can leave places free and fill them later.') : undefined
        }
      />
      {picking && (
        <GuestPicker
          isOpen
          title={LABELS[picking].prompt}
          sport={sport}
          city={city}
          takenIds={PLACES[discipline].map((at) => value[at]?.id)}
          onClose={() => setPicking(null)}
          onPick={(guest) => onChange({ ...value, [picking]: guest })}
        />
      )}
    </Column>
  );
}
