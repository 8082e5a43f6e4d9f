/** A player's own note on a match, and the sheet that edits it. */
import { LONGEST_NOTE } from '@core/api/matchShapes';
import { t } from '@core/language';
import noteEdit from '@iconify-icons/mdi/note-edit-outline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTask } from '@/hooks';
import { useSheetGuard } from '@/hooks/useLeaveGuard';
import { space } from '@/theme';
import { Action, SvgIcon, Panel, Row, Sheet, SheetActions, TextField, AppText } from '../common';

interface Props {
  note: string;
  save: (note: string) => Promise<unknown>;
}

function NoteFields({ note, save, onSaved }: Props & { onSaved: () => void }): ReactNode {
  const [typed, setTyped] = useState(note);
  const saving = useTask(save, { onDone: onSaved });
  useSheetGuard(typed !== note);
  return (
    <>
      <TextField
        label={t('Note')}
        hint={t('Only you can read it.')}
        multiline
        maxLength={LONGEST_NOTE}
        value={typed}
        onChangeText={setTyped}
      />
      <SheetActions>
        <Action
          label={t('Save note')}
          onPress={() => saving.run(typed.trim())}
          isBusy={saving.isBusy}
        />
      </SheetActions>
    </>
  );
}

export default function PrivateNote({ note, save }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Panel
        aria-label={note ? t('Edit your private note: {note}', { note }) : undefined}
        onPress={() => setOpen(true)}
        style={styles.panel}
      >
        <Row gap="md">
          <SvgIcon icon={noteEdit} />
          <AppText grow tone={note ? 'plain' : 'muted'}>
            {note || t('Add a private note')}
          </AppText>
        </Row>
      </Panel>
      <Sheet title={t('Private note')} isOpen={isOpen} onClose={close}>
        <NoteFields note={note} save={save} onSaved={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.md } });
