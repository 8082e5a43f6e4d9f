/** A player's own note on a match, and the sheet that edits it. */
import { LONGEST_NOTE } from '@core/api/matchShapes';
import { t } from '@core/language';
import noteEdit from '@iconify-icons/mdi/note-edit-outline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTask } from '@/hooks';
import { mayDiscard } from '@/hooks/useLeaveGuard';
import { space } from '@/theme';
import { Action, SvgIcon, Panel, Row, Sheet, TextField, AppText } from '../common';

interface Props {
  note: string;
  save: (note: string) => Promise<unknown>;
}

export default function PrivateNote({ note, save }: Props): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const saving = useTask(save, { onDone: () => setTyped(null) });

  async function close(): Promise<void> {
    const unsaved = typed;
    setTyped(null);
    if (unsaved !== note && !(await mayDiscard())) setTyped(unsaved);
  }

  return (
    <>
      <Panel
        aria-label={note ? t('Edit your private note: {note}', { note }) : undefined}
        onPress={() => setTyped(note)}
        style={styles.panel}
      >
        <Row gap="md">
          <SvgIcon icon={noteEdit} />
          <AppText grow tone={note ? 'plain' : 'muted'}>
            {note || t('Add a private note')}
          </AppText>
        </Row>
      </Panel>
      {typed !== null && (
        <Sheet title={t('Private note')} isOpen onClose={close}>
          <TextField
            label={t('Note')}
            hint={t('Only you can read it.')}
            multiline
            maxLength={LONGEST_NOTE}
            value={typed}
            onChangeText={setTyped}
          />
          <Action
            label={t('Save note')}
            onPress={() => saving.run(typed.trim())}
            isBusy={saving.isBusy}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.md } });
