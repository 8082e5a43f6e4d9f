/** How the event is drawn and scored. */
import { t } from '@core/language';
import { SET_FORMAT_NAMES } from '@core/scoring';
import {
  FORMAT_NAMES,
  LARGEST_GROUP,
  LONGEST_ROUND_DAYS,
  MOST_ADVANCING,
  SEEDING_NAMES,
  SMALLEST_GROUP,
  USUAL_RULES,
  type Format,
} from '@core/tournament';
import type { ReactNode } from 'react';
import { ChipChoices, Column, optionsFrom, SwitchRow, AppText } from '../../common';
import Stepper from '../../common/fields/Stepper';
import type { FieldProps } from './fieldProps';

const USUAL_LEAGUE_GROUP = 6;

export default function FormatFields({ value, change }: FieldProps): ReactNode {
  const { format, groupSize, advancing } = value;
  const isLeague = format === 'league';
  const isSplit = groupSize < LARGEST_GROUP;

  function chooseFormat(next: Format): void {
    if (next === format) return;
    change({ format: next, groupSize: next === 'league' ? LARGEST_GROUP : USUAL_RULES.groupSize });
  }

  return (
    <>
      <ChipChoices
        label={t('event::Draw')}
        options={optionsFrom(FORMAT_NAMES)}
        value={format}
        onChange={chooseFormat}
      />
      <Column>
        {isLeague && (
          <SwitchRow
            label={t('Split into groups')}
            value={isSplit}
            onChange={(splits) =>
              change({ groupSize: splits ? USUAL_LEAGUE_GROUP : LARGEST_GROUP })
            }
          />
        )}
        {(format === 'groups' || (isLeague && isSplit)) && (
          <Stepper
            label={t('Group size')}
            min={SMALLEST_GROUP}
            max={LARGEST_GROUP}
            value={groupSize}
            onChange={(size) => change({ groupSize: size, advancing: Math.min(advancing, size) })}
          />
        )}
        {format === 'groups' && (
          <Stepper
            label={t('Through from each')}
            min={1}
            max={Math.min(MOST_ADVANCING, groupSize)}
            value={advancing}
            onChange={(count) => change({ advancing: count })}
          />
        )}
        {isLeague ? (
          <>
            <Stepper
              label={t('Days between rounds')}
              min={1}
              max={LONGEST_ROUND_DAYS}
              value={value.daysPerRound}
              onChange={(daysPerRound) => change({ daysPerRound })}
            />
            <SwitchRow
              label={t('Everyone meets twice')}
              value={value.isTwiceRound}
              onChange={(isTwiceRound) => change({ isTwiceRound })}
            />
          </>
        ) : (
          <SwitchRow
            label={t('Third-place match')}
            value={value.hasThirdPlace}
            onChange={(hasThirdPlace) => change({ hasThirdPlace })}
          />
        )}
      </Column>
      <ChipChoices
        label={t('Scoring')}
        options={optionsFrom(SET_FORMAT_NAMES)}
        value={value.setFormat}
        onChange={(setFormat) => change({ setFormat })}
      />
      {value.setFormat !== 'standard' && (
        <AppText tone="muted">{t('Only sets to 6 earn ranking points.')}</AppText>
      )}
      <ChipChoices
        label={t('Seeding')}
        options={optionsFrom(SEEDING_NAMES)}
        value={value.seeding}
        onChange={(seeding) => change({ seeding })}
      />
    </>
  );
}
