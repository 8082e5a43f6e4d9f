/** Adds guests from a pasted list or a file, after a preview that points at doubtful lines. */
import { entriesApi, type ListFile } from '@core/api/tournamentEntries';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { playersIn, readEntrants, reviewList, type SheetLayout } from '@core/tournament';
import fileOutline from '@iconify-icons/mdi/file-delimited-outline';
import { xor } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Action,
  Callout,
  ChipChoices,
  Column,
  PageFrame,
  Panel,
  TextField,
} from '@/components/common';
import ColumnPicker from '@/components/tournaments/entries/ColumnPicker';
import ListedLine from '@/components/tournaments/entries/ListedLine';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import { useAction, useLeaveGuard, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';
import { pickListFile } from '@/services/tournaments/pickListFile';

const MOST_NOTES = 10;

function ListImporter({ event, onDone }: { event: Tournament; onDone: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [toggled, setToggled] = useState<string[]>([]);
  const [sheets, setSheets] = useState<ListFile['sheets']>([]);
  const [picked, setPicked] = useState<{ labels: string; layout: SheetLayout }>();
  const pickFile = useTask(pickListFile, {
    onDone(file) {
      if (!file) return;
      setText(file.text);
      setSheets(file.sheets);
    },
  });
  const add = useAction(entriesApi.add, { onDone });
  useLeaveGuard(text !== '' && !add.isBusy);

  const guessed = useMemo(() => readEntrants(text, event.discipline), [text, event.discipline]);
  // Picked columns last through the edit of a row, and not into another sheet.
  const labels = JSON.stringify([guessed.sheet?.topLine, guessed.sheet?.choices]);
  const layout = picked?.labels === labels ? picked.layout : undefined;
  const list = useMemo(
    () => (layout ? readEntrants(text, event.discipline, layout) : guessed),
    [text, event.discipline, layout, guessed],
  );
  const lines = reviewList(list, event).map((entrant, at, all) => {
    // By name, so that a tick stays with its entrant while other lines are edited.
    const key = `${entrant.name} ${all.slice(0, at).filter(({ name }) => name === entrant.name).length}`;
    return {
      key,
      entrant,
      isTicked: entrant.status === (toggled.includes(key) ? 'known' : 'new'),
    };
  });
  const entrants = lines
    .filter(({ isTicked }) => isTicked)
    .map(({ entrant }) => ({
      seed: entrant.seed,
      players: playersIn(entrant.name).map((name) => ({ name })),
    }));
  const leftOut = list.problems.filter(({ line, entrant }) => line > 0 && entrant === undefined);
  const placesLeft = event.places - event.entrantCount;

  return (
    <PageFrame
      title={dotted(t('Add from a list'), event.categoryName)}
      footer={
        <>
          {entrants.length > placesLeft && (
            <Callout
              tone="caution"
              text={t('This adds {count, plural, one {# place} other {# places}} to the event.', {
                count: entrants.length - placesLeft,
              })}
            />
          )}
          <Action
            label={
              event.discipline === 'doubles'
                ? t('{count, plural, =0 {Add pairs} one {Add # pair} other {Add # pairs}}', {
                    count: entrants.length,
                  })
                : t('{count, plural, =0 {Add players} one {Add # player} other {Add # players}}', {
                    count: entrants.length,
                  })
            }
            disabled={entrants.length === 0}
            isBusy={add.isBusy}
            onPress={() =>
              add.run({
                params: { id: event.id },
                body: { entrants, addsPlaces: entrants.length > placesLeft },
              })
            }
          />
        </>
      }
    >
      <TextField
        multiline
        numberOfLines={7}
        label={t('Names')}
        hint={
          event.discipline === 'doubles'
            ? t('Type them, or paste from a chat or a sheet. Put one pair on each line, as A / B.')
            : t('Type them, or paste from a chat or a sheet. Put one name on each line.')
        }
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Action
        kind="tonal"
        icon={fileOutline}
        label={t('Pick an Excel or CSV file')}
        isBusy={pickFile.isBusy}
        onPress={pickFile.run}
      />
      {sheets.length > 1 && (
        <ChipChoices
          label={t('Sheet')}
          options={sheets.map(({ name }, at) => ({ value: at, label: name }))}
          value={sheets.findIndex((sheet) => sheet.text === text)}
          onChange={(at) => setText(sheets[at].text)}
        />
      )}
      <Callout tone="caution" text={list.problems.find(({ line }) => line === 0)?.message} />
      {guessed.sheet && (
        <ColumnPicker
          sheet={guessed.sheet}
          picked={layout}
          discipline={event.discipline}
          onChange={(chosen) => setPicked({ labels, layout: chosen })}
        />
      )}
      {leftOut.slice(0, MOST_NOTES).map(({ line, message }, at) => (
        <Callout
          key={at}
          tone="caution"
          text={t('Line {line} is left out. {reason}', { line, reason: message })}
        />
      ))}
      {leftOut.length > MOST_NOTES && (
        <Callout
          tone="caution"
          text={t('{count} lines are left out in all.', { count: leftOut.length })}
        />
      )}
      {event.seeding !== 'hand' && entrants.some(({ seed }) => seed) && (
        <Callout text={t('This list has seeds, so the event will be seeded by hand.')} />
      )}
      {lines.length > 0 && (
        <Panel title={t('Added as guests')}>
          <Column>
            {lines.map(({ key, ...line }) => (
              <ListedLine key={key} {...line} onToggle={() => setToggled(xor(toggled, [key]))} />
            ))}
          </Column>
        </Panel>
      )}
    </PageFrame>
  );
}

export default function ImportEntrantsScreen({
  route: { params },
  navigation,
}: ScreenProps<'ImportEntrants'>): ReactNode {
  return (
    <OrganiserFrame title={t('Add from a list')} id={params.id}>
      {(event) => (
        <ListImporter event={event} onDone={() => navigation.popTo('Entrants', params)} />
      )}
    </OrganiserFrame>
  );
}
