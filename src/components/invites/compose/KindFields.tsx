/** Singles or doubles, and the sport. */
import { t } from '@core/language';
import { DISCIPLINE_NAMES, SPORT_NAMES, usualDiscipline, type Sport } from '@core/profile';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipChoices, optionsFrom, Segments } from '../../common';
import type { PlanDraft } from './drafts';

interface Props {
  sports: Sport[];
  onSportChange?: (sport: Sport) => void;
}

export default function KindFields({ sports, onSportChange }: Props): ReactNode {
  const { value: sport, onChange: setSport } = useController<PlanDraft, 'sport'>({
    name: 'sport',
  }).field;
  const { value: discipline, onChange: setDiscipline } = useController<PlanDraft, 'discipline'>({
    name: 'discipline',
  }).field;
  return (
    <>
      {sports.length > 1 && (
        <ChipChoices
          inline
          label={t('Sport')}
          options={optionsFrom(SPORT_NAMES, sports)}
          value={sport}
          onChange={(picked) => {
            setSport(picked);
            setDiscipline(usualDiscipline(picked));
            onSportChange?.(picked);
          }}
        />
      )}
      <Segments
        label={t('Singles or doubles')}
        options={optionsFrom(DISCIPLINE_NAMES)}
        value={discipline}
        onChange={setDiscipline}
      />
    </>
  );
}
