/** How the event is drawn and scored. Its format says which settings there are. */
import { t } from '@core/language';
import { SET_FORMAT_NAMES } from '@core/scoring';
import {
  FORMAT_NAMES,
  formatOf,
  LARGEST_GROUP,
  LONGEST_ROUND_DAYS,
  MOST_ADVANCING,
  MOST_PROMOTED,
  SEEDING_NAMES,
  SMALLEST_GROUP,
  usualRulesOf,
} from '@core/tournament';
import type { ReactNode } from 'react';
import { ChipChoices, Column, optionsFrom, SwitchRow, AppText } from '../../common';
import Stepper from '../../common/fields/Stepper';
import type { FieldProps } from './fieldProps';

const USUAL_SPLIT_GROUP = 6;

export default function FormatFields({
  value,
  change,
}: Pick<FieldProps, 'value' | 'change'>): ReactNode {
  const { format, groupSize, advancing } = value;
  const { settings, usual } = formatOf(value);
  const labels = settings();
  const startsAsOneGroup = usual.groupSize === LARGEST_GROUP;
  const isSplit = groupSize < LARGEST_GROUP;
  const counts = [
    ['advancing', Math.min(MOST_ADVANCING, groupSize)],
    ['promoted', MOST_PROMOTED],
    ['daysPerRound', LONGEST_ROUND_DAYS],
  ] as const;
  const switches = ['isTwiceRound', 'hasThirdPlace', 'hasConsolation'] as const;

  return (
    <>
      <ChipChoices
        label={t('event::Draw')}
        options={optionsFrom(FORMAT_NAMES)}
        value={format}
        onChange={(next) => next !== format && change(usualRulesOf(next))}
      />
      <Column>
        {startsAsOneGroup && (
          <SwitchRow
            label={t('Split into groups')}
            value={isSplit}
            onChange={(splits) => change({ groupSize: splits ? USUAL_SPLIT_GROUP : LARGEST_GROUP })}
          />
        )}
        {labels.groupSize && (isSplit || !startsAsOneGroup) && (
          <Stepper
            label={labels.groupSize}
            min={SMALLEST_GROUP}
            max={LARGEST_GROUP}
            value={groupSize}
            onChange={(size) => change({ groupSize: size, advancing: Math.min(advancing, size) })}
          />
        )}
        {counts.map(
          ([setting, max]) =>
            labels[setting] && (
              <Stepper
                key={setting}
                label={labels[setting]}
                min={1}
                max={max}
                value={value[setting]}
                onChange={(count) => change({ [setting]: count })}
              />
            ),
        )}
        {switches.map(
          (setting) =>
            labels[setting] && (
              <SwitchRow
                key={setting}
                label={labels[setting]}
                value={value[setting]}
                onChange={(isOn) => change({ [setting]: isOn })}
              />
            ),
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
