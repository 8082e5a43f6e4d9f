import { t } from '@core/language';
import { MOST_ORDER_COURTS } from '@core/tournament/order';
import { useState, type ReactNode } from 'react';
import { withCourtCount } from '@/services/tournaments/orderOfPlay';
import { FieldMessage, ItemRow, Panel, Stepper, TextField } from '../../common';

interface Props {
  value: string[];
  onChange: (courts: string[]) => void;
  error?: string;
}

export default function CourtsField({ value: courts, onChange, error }: Props): ReactNode {
  const [isNaming, setNaming] = useState(false);
  return (
    <Panel>
      <Stepper
        label={t('Courts')}
        min={1}
        max={MOST_ORDER_COURTS}
        value={courts.length}
        onChange={(count) => onChange(withCourtCount(courts, count))}
      />
      {isNaming ? (
        courts.map((court, at) => (
          <TextField
            key={at}
            label={t('Name of court {number}', { number: at + 1 })}
            maxLength={40}
            value={court}
            onChangeText={(name) =>
              onChange(courts.map((own, other) => (other === at ? name : own)))
            }
          />
        ))
      ) : (
        <ItemRow
          title={t('Name the courts')}
          detail={courts.join(', ')}
          onPress={() => setNaming(true)}
        />
      )}
      <FieldMessage error={error} />
    </Panel>
  );
}
