/** The sport, and who the event is for. */
import { AGE_BANDS } from '@core/age';
import { DISCIPLINE_NAMES, SPORT_NAMES, usualDiscipline } from '@core/profile';
import type { ReactNode } from 'react';
import { ChipChoices, optionsFrom, Words } from '../../common';
import type { FieldProps } from './fieldProps';

const BANDS = [...AGE_BANDS]
  .reverse()
  .map((value) => ({ value, label: value === 'adult' ? 'Adults' : value.toUpperCase() }));

export default function KindFields({ value, change }: FieldProps): ReactNode {
  return (
    <>
      <ChipChoices
        label="Sport"
        options={optionsFrom(SPORT_NAMES)}
        value={value.sport}
        onChange={(sport) => change({ sport, discipline: usualDiscipline(sport) })}
      />
      <ChipChoices
        label="Played as"
        options={optionsFrom(DISCIPLINE_NAMES)}
        value={value.discipline}
        onChange={(discipline) => change({ discipline })}
      />
      <ChipChoices
        label="For"
        options={BANDS}
        value={value.ageBand}
        onChange={(ageBand) => change({ ageBand })}
      />
      {value.ageBand !== 'adult' && (
        <Words tone="muted">
          Guardians make the entries. You see the names that they give, and can’t contact the
          children.
        </Words>
      )}
    </>
  );
}
