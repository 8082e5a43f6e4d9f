/** Sport, day and court. Each starts on the usual answer and opens a sheet to change it. */
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { dayIn, daysAfter } from '@core/time';
import calendar from '@iconify-icons/mdi/calendar';
import mapMarker from '@iconify-icons/mdi/map-marker';
import tennis from '@iconify-icons/mdi/tennis';
import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { formatDayPlayed, formatNearDay } from '@/services/format';
import type { DraftProps, MatchDraft } from '@/services/matches/matchDraft';
import {
  Action,
  ChipChoices,
  ChoiceChip,
  optionsFrom,
  Row,
  Sheet,
  SheetActions,
  WhenField,
} from '../../common';
import CourtPicker from '../../courts/CourtPicker';

const RECENT_DAYS = 6;

export default function DraftChips({ draft, change }: DraftProps): ReactNode {
  const { timeZone } = useAccount().city;
  const [opened, setOpened] = useState<'sport' | 'day' | 'court' | null>(null);
  const close = (): void => setOpened(null);
  const today = dayIn(timeZone, new Date());
  const recentDays = range(RECENT_DAYS).map((back) => daysAfter(today, -back));

  function pick(changes: Partial<MatchDraft>): void {
    change(changes);
    close();
  }

  return (
    <Row wrap style={styles.chips}>
      <ChoiceChip
        icon={tennis}
        label={SPORT_NAMES[draft.sport]}
        onPress={() => setOpened('sport')}
      />
      <ChoiceChip
        icon={calendar}
        label={formatDayPlayed(draft.playedOn, timeZone)}
        onPress={() => setOpened('day')}
      />
      <ChoiceChip
        icon={mapMarker}
        label={draft.court?.name ?? t('Court')}
        onPress={() => setOpened('court')}
      />
      <Sheet title={t('What did you play?')} isOpen={opened === 'sport'} onClose={close}>
        <ChipChoices
          label={t('Sport')}
          options={optionsFrom(SPORT_NAMES)}
          value={draft.sport}
          onChange={(sport) => pick({ sport })}
        />
      </Sheet>
      <Sheet title={t('When did you play?')} isOpen={opened === 'day'} onClose={close}>
        <ChipChoices
          label={t('Lately')}
          options={recentDays.map((day) => ({ value: day, label: formatNearDay(day, timeZone) }))}
          value={draft.playedOn}
          onChange={(playedOn) => pick({ playedOn })}
        />
        <WhenField
          label={t('Another day')}
          mode="date"
          max={today}
          value={draft.playedOn}
          onChange={(playedOn) => playedOn && change({ playedOn })}
        />
        <SheetActions>
          <Action label={t('Done')} onPress={close} />
        </SheetActions>
      </Sheet>
      <CourtPicker
        sport={draft.sport}
        isOpen={opened === 'court'}
        onClose={close}
        onPick={(court) => change({ court })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
