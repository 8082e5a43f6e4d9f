/** The sport, and who the event is for. */
import { BAND_NAMES } from '@core/age';
import { t } from '@core/language';
import { DISCIPLINE_NAMES, SPORT_NAMES, usualDiscipline } from '@core/profile';
import type { ReactNode } from 'react';
import { ChipChoices, optionsFrom, AppText } from '../../common';
import type { FieldProps } from './fieldProps';

export default function EventKindFields({ value, change }: FieldProps): ReactNode {
  return (
    <>
      <ChipChoices
        label={t('Sport')}
        options={optionsFrom(SPORT_NAMES)}
        value={value.sport}
        onChange={(sport) => change({ sport, discipline: usualDiscipline(sport) })}
      />
      <ChipChoices
        label={t('Played as')}
        options={optionsFrom(DISCIPLINE_NAMES)}
        value={value.discipline}
        onChange={(discipline) => change({ discipline })}
      />
      <ChipChoices
        label={t('age band::For')}
        options={optionsFrom(BAND_NAMES).reverse()}
        value={value.ageBand}
        onChange={(ageBand) => change({ ageBand })}
      />
      {value.ageBand !== 'adult' && (
        <AppText tone="muted">
          {t(
            'Guardians make the entries. You see the names that they give, and can’t contact the children.',
          )}
        </AppText>
      )}
    </>
  );
}
