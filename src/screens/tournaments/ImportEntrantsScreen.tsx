/** Adds guests from a pasted list or a CSV file, after a preview that points at doubtful lines. */
import { entriesApi } from '@core/api/tournamentEntries';
import type { Tournament } from '@core/api/tournamentShapes';
import { counted } from '@core/text';
import { playersIn, readEntrants, reviewList } from '@core/tournament';
import fileOutline from '@iconify-icons/mdi/file-delimited-outline';
import { xor } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { Action, Callout, Column, PageFrame, Panel, TextField } from '@/components/common';
import ListedLine from '@/components/tournaments/entries/ListedLine';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import { useAction, useLeaveGuard, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { pickListFile } from '@/services/tournaments/pickListFile';
import { countEntrants } from '@/services/tournaments/words';

const TITLE = 'Add from a list';
const MOST_NOTES = 10;

function ListImporter({ event, onDone }: { event: Tournament; onDone: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [toggled, setToggled] = useState<string[]>([]);
  const pickFile = useTask(pickListFile, { onDone: (picked) => picked && setText(picked) });
  const add = useAction(entriesApi.add, { onDone });
  useLeaveGuard(text !== '' && !add.isBusy);

  const list = useMemo(() => readEntrants(text), [text]);
  const lines = reviewList(list, event).map((entrant, at, all) => {
    // By name, so that a tick stays with its entrant while other lines are edited.
    const key = `${entrant.name} ${all.slice(0, at).filter(({ name }) => name === entrant.name).length}`;
    return {
      key,
      entrant,
      isTicked: entrant.verdict === (toggled.includes(key) ? 'known' : 'new'),
    };
  });
  const entrants = lines
    .filter(({ isTicked }) => isTicked)
    .map(({ entrant }) => ({
      seed: entrant.seed,
      players: playersIn(entrant.name).map((name) => ({ name })),
    }));
  const leftOut = list.problems.filter(({ entrant }) => entrant === undefined);
  const placesLeft = event.places - event.entrantCount;

  return (
    <PageFrame
      title={TITLE}
      footer={
        <>
          {entrants.length > placesLeft && (
            <Callout
              tone="caution"
              text={`This adds ${counted(entrants.length - placesLeft, 'place')} to the event.`}
            />
          )}
          <Action
            label={`Add ${countEntrants(entrants.length, event)}`}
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
        label="Names"
        hint={`Type them, or paste from a chat or a sheet. Put one ${event.discipline === 'doubles' ? 'pair on each line, as A / B' : 'name on each line'}.`}
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Action
        kind="tonal"
        icon={fileOutline}
        label="Pick a CSV file"
        isBusy={pickFile.isBusy}
        onPress={pickFile.run}
      />
      {leftOut.slice(0, MOST_NOTES).map(({ line, message }) => (
        <Callout
          key={line}
          tone="caution"
          text={line > 0 ? `Line ${line} is left out. ${message}` : message}
        />
      ))}
      {leftOut.length > MOST_NOTES && (
        <Callout tone="caution" text={`${leftOut.length} lines are left out in all.`} />
      )}
      {event.seeding !== 'hand' && entrants.some(({ seed }) => seed) && (
        <Callout text="This list has seeds, so the event will be seeded by hand." />
      )}
      {lines.length > 0 && (
        <Panel title="Added as guests">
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
    <OrganiserFrame title={TITLE} id={params.id}>
      {(event) => (
        <ListImporter event={event} onDone={() => navigation.popTo('Entrants', params)} />
      )}
    </OrganiserFrame>
  );
}
