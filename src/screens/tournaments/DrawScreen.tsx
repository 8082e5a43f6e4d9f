/** Says what the draw will be, and makes it. */
import { drawsApi } from '@core/api/tournamentDraws';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { describeDraw, FEWEST_ENTRANTS } from '@core/tournament';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import tune from '@iconify-icons/mdi/tune-variant';
import { intersection, shuffle, union } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import {
  Action,
  Callout,
  Column,
  CourtBanner,
  DetailFrame,
  ItemRow,
  Panel,
  StatusMessage,
  AppText,
} from '@/components/common';
import DrawPreview from '@/components/tournaments/draw/DrawPreview';
import SwapPrompt from '@/components/tournaments/draw/SwapPrompt';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import { useAction, useServerData } from '@/hooks';
import { useSwaps } from '@/hooks/tournaments/useSwaps';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';
import { countEntrants, formatRules } from '@/services/tournaments/format';

function seedGap({ seeding, entries }: Tournament): string | null {
  const seeds = entries.flatMap(({ state, seed }) => (state === 'in' && seed) || []);
  const missing = range(1, Math.max(1, ...seeds)).find((seed) => !seeds.includes(seed));
  if (seeding !== 'hand' || !missing) return null;
  return t(
    'Nobody has seed {seed}. Unseeded entrants fill such gaps, in the order that they entered.',
    { seed: missing },
  );
}

function Warnings({ event }: { event: Tournament }): ReactNode {
  const { entries, status, leagueFee } = event;
  const { length: unconfirmed } = entries.filter(
    ({ state }) => state === 'asked' || state === 'invited',
  );
  const publishing = leagueFee
    ? t('With the draw, your city sees the event, and its fee of {fee} is owed.', {
        fee: formatMoney(leagueFee.owed),
      })
    : t('With the draw, your city sees the event.');
  return (
    <>
      {unconfirmed > 0 && (
        <Callout
          tone="caution"
          text={t(
            '{count, plural, one {# entry isn’t confirmed, and will be left out.} other {# entries aren’t confirmed, and will be left out.}} Their players are told.',
            { count: unconfirmed },
          )}
        />
      )}
      <Callout tone="caution" text={seedGap(event)} />
      {status === 'draft' && <Callout text={publishing} />}
    </>
  );
}

function DrawMaker({
  event,
  navigation,
}: Pick<ScreenProps<'Draw'>, 'navigation'> & { event: Tournament }): ReactNode {
  const params = { id: event.id };
  const make = useAction(drawsApi.make, { onDone: () => navigation.popTo('Tournament', params) });
  const source = useServerData(drawsApi.preview, { params });
  const seeded = source.data?.entryIds ?? [];
  const [lot, setLot] = useState<string[]>();
  const awaitsLot = event.seeding === 'lot' && !lot;
  const swaps = useSwaps(
    event.seeding === 'lot' && lot ? union(intersection(lot, seeded), seeded) : seeded,
  );

  function noteOf(id: string): ReactNode {
    const byHand = event.entries.find((entry) => entry.id === id)?.seed;
    const seed = { hand: byHand, ranking: seeded.indexOf(id) + 1, lot: null }[event.seeding];
    return seed ? (
      <AppText variant="bodySmall" tone="muted">
        {t('Seed {seed}', { seed })}
      </AppText>
    ) : null;
  }

  return (
    <DetailFrame
      title={dotted(t('The draw'), event.categoryName)}
      source={source}
      footer={({ entryIds }) =>
        swaps.pickedId ? (
          <SwapPrompt event={event} swaps={swaps} />
        ) : (
          entryIds.length >= FEWEST_ENTRANTS && (
            <Action
              label={event.draw ? t('Replace the draw') : t('Make the draw')}
              isBusy={make.isBusy}
              onPress={() =>
                make.run({ params, body: awaitsLot ? undefined : { entryIds: swaps.order } })
              }
            />
          )
        )
      }
    >
      {({ entryIds }) =>
        entryIds.length < FEWEST_ENTRANTS ? (
          <StatusMessage
            icon={accountGroup}
            title={t('A draw needs {count} confirmed entrants', { count: FEWEST_ENTRANTS })}
            action={{
              label: t('Add entrants'),
              onPress: () => navigation.popTo('Entrants', params),
            }}
          />
        ) : (
          <>
            <CourtBanner>
              <AppText variant="titleLarge" tone="onCourt">
                {countEntrants(entryIds.length, event)}
              </AppText>
              <Column gap="xs">
                {describeDraw(entryIds.length, event).map((sentence) => (
                  <AppText key={sentence} variant="bodyLarge" tone="onCourt">
                    {sentence}
                  </AppText>
                ))}
              </Column>
            </CourtBanner>
            <Warnings event={event} />
            <Panel tight>
              <ItemRow
                icon={tune}
                title={t('Change the format')}
                detail={formatRules(event)}
                onPress={() => navigation.navigate('EditTournament', params)}
              />
            </Panel>
            {awaitsLot ? (
              <>
                <Callout text={t('Who meets whom is drawn by lot when you make the draw.')} />
                <Action
                  kind="outline"
                  label={t('Cast the lot now')}
                  onPress={() => setLot(shuffle(entryIds))}
                />
              </>
            ) : (
              <DrawPreview event={event} swaps={swaps} noteOf={noteOf} />
            )}
          </>
        )
      }
    </DetailFrame>
  );
}

export default function DrawScreen({ route, navigation }: ScreenProps<'Draw'>): ReactNode {
  return (
    <OrganiserFrame title={t('The draw')} id={route.params.id}>
      {(event) => <DrawMaker event={event} navigation={navigation} />}
    </OrganiserFrame>
  );
}
