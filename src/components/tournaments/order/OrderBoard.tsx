/** A published order of play, one day at a time. */
import type { OrderSettings } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import { dayIn, wallTimeIn, type Day } from '@core/time';
import { isUnplayed } from '@core/tournament';
import { instantOfMinute, periodOf, type Slot } from '@core/tournament/order';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import tune from '@iconify-icons/mdi/tune-variant';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOrderChange } from '@/hooks/tournaments/useOrderOfPlay';
import { formatDay } from '@/services/format';
import {
  bookedMatches,
  formatMinutes,
  versus,
  type BookedMatch,
  type ShownOrder,
} from '@/services/tournaments/orderOfPlay';
import { space } from '@/theme';
import {
  Action,
  AppText,
  Callout,
  ChipChoices,
  Column,
  IconAction,
  Row,
  ScreenFrame,
  Sheet,
} from '../../common';
import PublicLink from '../details/PublicLink';
import CourtGrid from './CourtGrid';
import DayChanges from './DayChanges';

interface Props {
  order: ShownOrder;
  settings: OrderSettings;
}

function overrunNote(
  { days, matchMinutes }: OrderSettings,
  day: Day,
  ofDay: BookedMatch[],
): string | null {
  const [hours, last] = [days.find((own) => own.day === day), ofDay.at(-1)];
  const over =
    hours && last ? last.start + matchMinutes - periodOf(last.category.timeZone, hours).to : 0;
  return over > 0
    ? t('Play runs {length} past this day’s hours.', { length: formatMinutes(over) })
    : null;
}

export default function OrderBoard({ order, settings }: Props): ReactNode {
  const navigation = useNavigation();
  const [event] = order.categories;
  const matches = useMemo(() => bookedMatches(order).filter(({ court }) => court >= 0), [order]);
  const days = uniq([...settings.days, ...matches].map((own) => own.day)).sort();
  const [wantedDay, setDay] = useState(() => dayIn(event.timeZone, new Date()));
  const day = days.find((own) => own >= wantedDay) ?? days[days.length - 1];
  const ofDay = matches.filter((match) => match.day === day);

  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = matches.find(({ key, fixture }) => key === chosenKey && isUnplayed(fixture));
  const [sheet, setSheet] = useState<'late' | 'close' | 'link'>();
  const closeSheet = (): void => setSheet(undefined);
  const change = useOrderChange(order, () => {
    setChosenKey(undefined);
    closeSheet();
  });
  const toFit = order.unplaced.length + order.clashing.length;

  const open = ({ category, fixture }: BookedMatch): void =>
    navigation.navigate('Fixture', { id: category.id, no: String(fixture.no) });

  function choose(match: BookedMatch): void {
    if (!isUnplayed(match.fixture)) open(match);
    else setChosenKey(match === chosen ? undefined : match.key);
  }

  function moveTo({ court, start }: Slot): void {
    if (!chosen) return;
    const slot = {
      court: settings.courts[court],
      ...wallTimeIn(event.timeZone, instantOfMinute(start)),
    };
    change.run({ kind: 'move', categoryId: chosen.category.id, no: chosen.fixture.no, ...slot });
  }

  return (
    <ScreenFrame
      title={t('Order of play')}
      actions={
        <>
          <IconAction
            icon={shareVariant}
            label={t('Public link')}
            onPress={() => setSheet('link')}
          />
          <IconAction
            icon={tune}
            label={t('Courts and hours')}
            onPress={() => navigation.navigate('PlanOrder', { id: event.id })}
          />
        </>
      }
      footer={
        chosen ? (
          <>
            <AppText aria-live="polite">
              {t('Tap a free slot for {match}.', { match: versus(chosen.fixture) })}
            </AppText>
            <Row>
              <Action
                grow
                kind="outline"
                label={t('Cancel')}
                onPress={() => setChosenKey(undefined)}
              />
              <Action grow kind="tonal" label={t('See the match')} onPress={() => open(chosen)} />
            </Row>
          </>
        ) : (
          <Row>
            <Action grow kind="tonal" label={t('Running late')} onPress={() => setSheet('late')} />
            <Action
              grow
              kind="tonal"
              label={t('Close a court')}
              onPress={() => setSheet('close')}
            />
          </Row>
        )
      }
    >
      <Column gap="sm" style={styles.above}>
        <ChipChoices
          inline
          label={t('Date')}
          options={days.map((value) => ({ value, label: formatDay(value) }))}
          value={day}
          onChange={setDay}
        />
        {ofDay.length === 0 && !chosen && <Callout text={t('No match is planned for this day.')} />}
        <Callout tone="caution" text={overrunNote(settings, day, ofDay)} />
        {toFit > 0 && (
          <>
            <Callout
              tone="caution"
              text={t(
                '{count, plural, one {# match clashes or has no time.} other {# matches clash or have no time.}}',
                { count: toFit },
              )}
            />
            <Action
              label={t('Fit them in')}
              isBusy={change.isBusy}
              onPress={() => change.run({ kind: 'fit' })}
            />
          </>
        )}
      </Column>
      <CourtGrid
        key={day}
        order={order}
        settings={settings}
        day={day}
        matches={ofDay}
        chosen={chosen}
        onPressMatch={choose}
        onPressSlot={moveTo}
      />
      <Sheet
        title={sheet === 'link' ? t('Order of play') : formatDay(day)}
        isOpen={sheet !== undefined}
        onClose={closeSheet}
      >
        {sheet === 'link' && <PublicLink event={event} />}
        {sheet && sheet !== 'link' && (
          <DayChanges order={order} day={day} kind={sheet} onChoose={change.run} />
        )}
      </Sheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ above: { paddingHorizontal: space.lg } });
