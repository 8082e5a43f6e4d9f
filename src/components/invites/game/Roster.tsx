/** Who is In, waiting, still to answer and Out, as faces. */
import { addGuestRefusal, extraPlayerRefusal } from '@core/invites';
import { t } from '@core/language';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import plus from '@iconify-icons/mdi/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import type { OpenMatch } from '@/services/invites/openMatch';
import { rosterOf, type RosterEntry } from '@/services/invites/roster';
import { space } from '@/theme';
import { Column, Heading, Meter, Panel, Row } from '../../common';
import ExtraPlayerPicker from '../page/ExtraPlayerPicker';
import AddGuestSheet from './AddGuestSheet';
import { FreePlace, RosterFace } from './RosterFace';
import RosterSheet from './RosterSheet';

interface Props {
  game: OpenMatch;
  now: Date;
}

function Faces({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row wrap role="group" aria-label={label} style={styles.faces}>
      {children}
    </Row>
  );
}

export default function Roster({ game, now }: Props): ReactNode {
  const account = useAccount();
  const [adding, setAdding] = useState<'player' | 'guest' | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const { placed, queued, asked, out } = rosterOf(game, account);
  const { places, placesLeft } = game.opening;
  const taken = places - placesLeft;
  const placesTitle = t('{taken} of {places} in', { taken, places });

  const faces = (entries: RosterEntry[]): ReactNode =>
    entries.map((entry, index) => (
      <RosterFace
        key={entry.id ?? index}
        entry={entry}
        isMe={entry.id === account.id}
        onPress={() => setOpenedId(entry.id)}
      />
    ));
  const section = (label: string, entries: RosterEntry[]): ReactNode =>
    entries.length > 0 && (
      <Column gap="sm">
        <Heading>{`${label} · ${entries.length}`}</Heading>
        <Faces label={label}>{faces(entries)}</Faces>
      </Column>
    );

  return (
    <Panel title={placesTitle}>
      <Meter label={placesTitle} share={taken / places} />
      <Faces label={t('players::In')}>
        {faces(placed)}
        {!extraPlayerRefusal(game, now) && (
          <FreePlace
            icon={accountPlus}
            label={t('Invite a player')}
            onPress={() => setAdding('player')}
          />
        )}
        {!addGuestRefusal(game, account.pool, now) && (
          <FreePlace icon={plus} label={t('Add a guest')} onPress={() => setAdding('guest')} />
        )}
      </Faces>
      {section(t('Waiting list'), queued)}
      {section(t('No answer yet'), asked)}
      {section(t('players::Out'), out)}
      <ExtraPlayerPicker
        invite={game}
        isOpen={adding === 'player'}
        onClose={() => setAdding(null)}
      />
      {adding === 'guest' && <AddGuestSheet game={game} onClose={() => setAdding(null)} />}
      <RosterSheet game={game} entryId={openedId} onClose={() => setOpenedId(null)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  faces: { alignItems: 'flex-start', columnGap: 0, marginHorizontal: -space.sm },
});
