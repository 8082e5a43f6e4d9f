/** How someone plays: the part of the profile that the first run and the editor share. */
import type { PlayProfile } from '@core/api/profile';
import { t } from '@core/language';
import { GOAL_NAMES, PACE_NAMES, STYLE_NAMES } from '@core/profile';
import type { ReactNode } from 'react';
import { ChipChoices, Column, optionsFrom, Panel, SwitchRow, AppText } from '../common';
import GenderChoices from './GenderChoices';
import { LEVEL_DESCRIPTIONS } from './levelDescriptions';
import LevelStepper from './LevelStepper';
import WeekGrid from './WeekGrid';

interface Props {
  value: PlayProfile;
  onChange: (change: Partial<PlayProfile>) => void;
}

export default function PlayFields({ value, onChange }: Props): ReactNode {
  const { levels } = value;
  if (levels.length === 0) return null;
  return (
    <>
      <Panel>
        {levels.map(({ sport, level }) => (
          <Column key={sport}>
            <LevelStepper
              label={t(
                '{sport, select, tennis {Tennis} padel {Padel} other {Beach tennis}} level',
                { sport },
              )}
              value={level}
              onChange={(next) =>
                onChange({
                  levels: levels.map((own) => (own.sport === sport ? { sport, level: next } : own)),
                })
              }
            />
            <AppText tone="muted">{LEVEL_DESCRIPTIONS[level]}</AppText>
          </Column>
        ))}
      </Panel>
      <Panel>
        <ChipChoices
          label={t('Style')}
          options={optionsFrom(STYLE_NAMES)}
          value={value.style}
          onChange={(style) => onChange({ style })}
        />
        <ChipChoices
          label={t('Pace')}
          options={optionsFrom(PACE_NAMES)}
          value={value.pace}
          onChange={(pace) => onChange({ pace })}
        />
        <ChipChoices
          label={t('Goals')}
          options={optionsFrom(GOAL_NAMES)}
          value={value.goals}
          onChange={(goals) => onChange({ goals })}
        />
        <GenderChoices value={value.gender} onChange={(gender) => onChange({ gender })} />
      </Panel>
      <Panel title={t('When are you usually free?')}>
        <WeekGrid
          slots={value.availability}
          onChange={(availability) => onChange({ availability })}
        />
        <SwitchRow
          label={t('Only connections see my times')}
          detail={t('The radar’s score still uses them.')}
          value={value.onlyConnectionsSeeHours}
          onChange={(onlyConnectionsSeeHours) => onChange({ onlyConnectionsSeeHours })}
        />
      </Panel>
    </>
  );
}
