/** What an organiser can do with one entry. */
import { entriesApi } from '@core/api/tournamentEntries';
import { entrantName } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { giveSeed, LONGEST_NAME } from '@core/tournament';
import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { useSheetGuard } from '@/hooks/useLeaveGuard';
import { untilReloaded } from '@/services/api/refresh';
import { formatAlsoIn } from '@/services/tournaments/categories';
import { Action, AppText, ChipChoices, Column, SwitchRow, TextField } from '../../common';
import EntryActions, { type EntryProps } from './EntryActions';

function GuestName({ event, entry, position }: EntryProps & { position: number }): ReactNode {
  const saved = entry.players[position].name;
  const [name, setName] = useState(saved);
  const [isSomeoneElse, setSomeoneElse] = useState(false);
  const alsoIn = formatAlsoIn(event, entry.alsoIn?.[position]);
  const rename = useAction(entriesApi.renameGuest, {
    onDone: () => untilReloaded().then(() => setSomeoneElse(false)),
  });
  const params = { id: event.id, entryId: entry.id };
  // The server tidies a name, so what it saved may differ from what was typed.
  const isChanged = name !== saved && entrantName.safeParse(name).data !== saved;
  useSheetGuard(isChanged && !rename.isBusy);
  return (
    <>
      <TextField
        label={t('Guest’s name')}
        autoCapitalize="words"
        maxLength={LONGEST_NAME}
        hint={alsoIn || undefined}
        value={name}
        onChangeText={setName}
      />
      {isChanged && alsoIn !== '' && (
        <SwitchRow
          label={t('guest::Someone else')}
          detail={t('The other categories keep {name}.', { name: saved })}
          value={isSomeoneElse}
          onChange={setSomeoneElse}
        />
      )}
      {isChanged && (
        <Action
          kind="tonal"
          label={t('Save name')}
          isBusy={rename.isBusy}
          onPress={() => rename.run({ params, body: { seat: position, name, isSomeoneElse } })}
        />
      )}
    </>
  );
}

function SeedChoice({ event, entry }: EntryProps): ReactNode {
  const setSeeds = useAction(entriesApi.setSeeds);
  const highest = Math.max(event.entrantCount, entry.seed ?? 0);

  function choose(seed: number | null): void {
    const entryIds = giveSeed(event.entries, entry.id, seed);
    setSeeds.run({ params: { id: event.id }, body: { entryIds } });
  }

  return (
    <Column>
      <AppText variant="labelLarge" tone="muted" aria-hidden>
        {event.seeding === 'hand'
          ? t('Seed')
          : t('Seed (choosing one switches to seeding by hand)')}
      </AppText>
      <ChipChoices<number | null>
        inline
        label={t('Seed')}
        options={[
          { value: null, label: t('seed::None') },
          ...range(1, highest + 1).map((value) => ({ value, label: String(value) })),
        ]}
        value={event.seeding === 'hand' ? entry.seed : null}
        onChange={choose}
      />
    </Column>
  );
}

export default function EntryEditor(props: EntryProps): ReactNode {
  const { event, entry } = props;
  return (
    <>
      {entry.players.map(
        ({ isGuest }, position) =>
          isGuest && <GuestName key={position} {...props} position={position} />,
      )}
      {!event.draw && entry.state !== 'asked' && <SeedChoice {...props} />}
      <EntryActions {...props} />
    </>
  );
}
