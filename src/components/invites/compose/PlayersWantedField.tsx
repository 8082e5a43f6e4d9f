/** How many a doubles is looking for: up to one court's worth, or a group. */
import { MOST_PLACES, mostGuests } from '@core/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { ChipChoices, Panel, Stepper } from '../../common';

const ONE_COURT = mostGuests('doubles');
const TWO_COURTS = 2 * ONE_COURT + 1;

interface Props {
  /** Besides the host. */
  value: number;
  onChange: (playersWanted: number) => void;
}

export default function PlayersWantedField({ value, onChange }: Props): ReactNode {
  const isGroup = value > ONE_COURT;
  return (
    <>
      <ChipChoices
        label={t('Who do you need?')}
        options={[
          { value: 1, label: t('A fourth') },
          { value: 2, label: t('Two players') },
          { value: 3, label: t('Three players') },
          { value: isGroup ? value : TWO_COURTS, label: t('players::A group') },
        ]}
        value={value}
        onChange={onChange}
      />
      {isGroup && (
        <Panel tight>
          <Stepper
            label={t('Places, with yours')}
            value={value + 1}
            min={ONE_COURT + 2}
            max={MOST_PLACES}
            onChange={(places) => onChange(places - 1)}
          />
        </Panel>
      )}
    </>
  );
}
